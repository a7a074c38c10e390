import { useTranslation } from "react-i18next";

import { shareText } from "~/adapters/systemActions";
import IconButton from "~/components/IconButton";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import SourceContent from "~/containers/SourceContent";
import SourceFooter from "~/containers/SourceFooter";
import SourceWarning from "~/containers/SourceWarning";
import useSourceQuery from "~/hooks/useSourceQuery";

import EarthquakesCard from "./EarthquakesCard";
import IndicatorsCard from "./IndicatorsCard";
import Introduction from "./Introduction";
import StoriesCard from "./StoriesCard";

export default function DailySummary() {
  const { t } = useTranslation();
  const query = useSourceQuery("/daily-summary");

  return (
    <Screen
      testID="daily-summary-screen"
      title={t("assistant.summary.title")}
      updatedAt={query.updatedAt}
      actions={
        query.data && (
          <IconButton
            testID="daily-summary-share"
            icon="share-variant"
            color="onHeader"
            label={t("common.share")}
            onPress={() => shareText(query.data.text)}
          />
        )
      }
    >
      <SourceContent query={query} skeletonRowCounts={[5, 1, 1]}>
        {(summary) => (
          <ScrollContent onRefresh={query.refetch}>
            <SourceWarning source={query.source} />
            <Introduction date={summary.date} />
            <StoriesCard stories={summary.stories} />
            {summary.earthquakes.length > 0 && (
              <EarthquakesCard earthquakes={summary.earthquakes} />
            )}
            {summary.indicators.length > 0 && (
              <IndicatorsCard indicators={summary.indicators} />
            )}
            <SourceFooter source={query.source} />
          </ScrollContent>
        )}
      </SourceContent>
    </Screen>
  );
}
