import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import SubwayOverview from "~/containers/SubwayOverview";
import useDateFormat from "~/hooks/useDateFormat";
import useNow from "~/hooks/useNow";
import { getNetworkStatus, sortBySeverity } from "~/lib/subway";

import SubwayLineRow from "./SubwayLineRow";

export default function SubwayCard({ data, ...cardProps }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useDateFormat();
  const network = getNetworkStatus(data, useNow());

  if (network.isClosedForNight) {
    const label = t("transport.subway.closedForNight");
    return (
      <SourceCard
        trailing={<Pill tone="neutral" icon="weather-night" label={label} />}
        {...cardProps}
      >
        <SubwayOverview network={network} />
      </SourceCard>
    );
  }

  const time = formatDateTime(cardProps.source.fetchedAt);
  return (
    <SourceCard caption={t("common.updatedAt", { time })} {...cardProps}>
      <View>
        {sortBySeverity(network.lines).map((line) => (
          <SubwayLineRow key={line.line} line={line} />
        ))}
      </View>
      {network.hours && (
        <Text variant="caption" color="secondaryText">
          {t("transport.subway.hours", {
            start: formatTime(network.hours.opensAt),
            end: formatTime(network.hours.closesAt),
          })}
        </Text>
      )}
    </SourceCard>
  );
}
