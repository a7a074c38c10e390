import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import SourceContent from "~/containers/SourceContent";
import SourceFooter from "~/containers/SourceFooter";
import SourceWarning from "~/containers/SourceWarning";
import useSourceQuery from "~/hooks/useSourceQuery";

import Converter from "./Converter";
import IndicatorCard from "./IndicatorCard";

export default function Finance({ title, tabs }) {
  const query = useSourceQuery("/indicators");

  return (
    <Screen
      testID="finance-screen"
      title={title}
      headerContent={tabs}
      updatedAt={query.updatedAt}
    >
      <SourceContent query={query} skeletonRowCounts={[2, 2, 2]}>
        {(indicators) => (
          <ScrollContent onRefresh={query.refetch}>
            <SourceWarning source={query.source} />
            {indicators.map((indicator) => (
              <IndicatorCard key={indicator.code} indicator={indicator} />
            ))}
            {indicators.length > 0 && <Converter indicators={indicators} />}
            <SourceFooter source={query.source} />
          </ScrollContent>
        )}
      </SourceContent>
    </Screen>
  );
}
