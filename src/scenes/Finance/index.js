import SourceScreen from "~/containers/SourceScreen";
import useSourceQuery from "~/hooks/useSourceQuery";

import Converter from "./Converter";
import IndicatorCard from "./IndicatorCard";

export default function Finance(screenProps) {
  const query = useSourceQuery("/indicators");

  return (
    <SourceScreen
      testID="finance-screen"
      query={query}
      skeletonRowCounts={[2, 2, 2]}
      {...screenProps}
    >
      {(indicators) => (
        <>
          {indicators.map((indicator) => (
            <IndicatorCard key={indicator.code} indicator={indicator} />
          ))}
          {indicators.length > 0 && <Converter indicators={indicators} />}
        </>
      )}
    </SourceScreen>
  );
}
