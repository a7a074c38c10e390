import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LoadFailure from "~/components/LoadFailure";
import ScrollContent from "~/containers/ScrollContent";
import TabScreen from "~/containers/TabScreen";

import Section from "./Section";
import useSectionScroll from "./useSectionScroll";
import useTransport from "./useTransport";

export default function Transport() {
  const { t } = useTranslation();
  const { queries, error, updatedAt, refetch } = useTransport();
  const { scrollRef, setSectionOffset } = useSectionScroll();

  return (
    <TabScreen
      testID="transport-screen"
      title={t("common.tabs.Transport")}
      updatedAt={updatedAt}
    >
      <ScrollContent ref={scrollRef} onRefresh={refetch}>
        {error ? (
          <LoadFailure error={error} onRetry={refetch} />
        ) : (
          Object.entries(queries).map(([name, query]) => (
            <View
              key={name}
              onLayout={({ nativeEvent }) =>
                setSectionOffset(name, nativeEvent.layout.y)
              }
            >
              <Section name={name} query={query} />
            </View>
          ))
        )}
      </ScrollContent>
    </TabScreen>
  );
}
