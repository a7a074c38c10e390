import { useTranslation } from "react-i18next";

import LoadFailure from "~/components/LoadFailure";
import ScrollContent from "~/containers/ScrollContent";
import TabScreen from "~/containers/TabScreen";

import Section from "./Section";
import useTransport from "./useTransport";

export default function Transport() {
  const { t } = useTranslation();
  const { queries, error, updatedAt, refetch } = useTransport();

  return (
    <TabScreen
      testID="transport-screen"
      title={t("common.tabs.Transport")}
      updatedAt={updatedAt}
    >
      <ScrollContent onRefresh={refetch}>
        {error ? (
          <LoadFailure error={error} onRetry={refetch} />
        ) : (
          Object.entries(queries).map(([name, query]) => (
            <Section key={name} name={name} query={query} />
          ))
        )}
      </ScrollContent>
    </TabScreen>
  );
}
