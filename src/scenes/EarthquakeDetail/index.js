import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import SourceContent from "~/containers/SourceContent";

import Report from "./Report";
import useEarthquake from "./useEarthquake";

export default function EarthquakeDetail() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEarthquake(useRoute().params.id);
  const isUnknown = !query.data && query.error?.code === "not_found";

  return (
    <Screen
      testID="earthquake-detail-screen"
      title={t("earthquakes.detail.title")}
      updatedAt={query.updatedAt}
    >
      {isUnknown ? (
        <ScrollContent>
          <EmptyMessage
            testID="earthquake-not-found"
            icon="pulse"
            title={t("earthquakes.notFound.title")}
            text={t("earthquakes.notFound.text")}
            action={{
              label: t("earthquakes.notFound.action"),
              onPress: () =>
                navigation.popTo("Main", { screen: "Earthquakes" }),
            }}
          />
        </ScrollContent>
      ) : (
        <SourceContent
          query={query}
          skeletonHeroHeight={220}
          skeletonRowCounts={[3, 1]}
        >
          {(earthquake) => <Report earthquake={earthquake} query={query} />}
        </SourceContent>
      )}
    </Screen>
  );
}
