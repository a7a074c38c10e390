import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import SubwayOverview from "~/containers/SubwayOverview";
import useNow from "~/hooks/useNow";
import { getNetworkStatus, LINE_STATES, sortBySeverity } from "~/lib/subway";

export default function SubwayTile({ response: { data, source } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const network = data && getNetworkStatus(data, now);
  const summary = network && summarizeNetwork(network, t);
  // SourceCard puts its warning in place of the pill while the source is unavailable.
  const details = [!source.isAvailable && summary?.pill.label, summary?.details]
    .filter(Boolean)
    .join(" · ");

  return (
    <SourceCard
      testID="home-subway"
      source={source}
      icon="subway-variant"
      title={t("transport.subway.tileTitle")}
      trailing={summary && <Pill {...summary.pill} />}
      onPress={() => navigation.navigate("Transport", { section: "subway" })}
    >
      {network && <SubwayOverview network={network} />}
      {details !== "" && (
        <Text variant="caption" color="secondaryText">
          {details}
        </Text>
      )}
    </SourceCard>
  );
}

function summarizeNetwork({ isClosedForNight, lines }, t) {
  if (isClosedForNight) {
    const label = t("transport.subway.closedForNight");
    return { pill: { tone: "neutral", icon: "weather-night", label } };
  }

  const affectedLines = sortBySeverity(lines).filter(
    ({ state }) => state !== "normal",
  );
  if (affectedLines.length === 0) {
    const label = t("transport.subway.allNormal");
    return { pill: { ...LINE_STATES.normal, label } };
  }
  if (lines.every(({ state }) => state === "unknown")) {
    const label = t("transport.subway.states.unknown");
    return { pill: { ...LINE_STATES.unknown, label } };
  }

  const [worstLine, ...otherLines] = affectedLines;
  const describeLine = ({ line, state }) =>
    t(`transport.subway.summaries.${state}`, { line });
  return {
    pill: {
      tone: LINE_STATES[worstLine.state].tone,
      label: describeLine(worstLine),
    },
    details: otherLines.map(describeLine).join(" · "),
  };
}
