import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SubwayLineBadge from "~/components/SubwayLineBadge";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

/** All the lines of a `getNetworkStatus` result in one row, with the opening time at night. */
export default function SubwayOverview({ network }) {
  const { t } = useTranslation();
  const { today, formatTime, getLocalDate } = useDateFormat();
  const { isClosedForNight, hours, lines } = network;

  return (
    <>
      <View style={styles.row}>
        {lines.map(({ line, state }) => (
          <SubwayLineBadge
            key={line}
            name={line}
            state={isClosedForNight ? "normal" : state}
            style={styles.badge}
          />
        ))}
      </View>
      {isClosedForNight && (
        <Text testID="subway-opening" variant="label">
          {t(
            getLocalDate(hours.opensAt) === today
              ? "transport.subway.opensToday"
              : "transport.subway.opensTomorrow",
            { time: formatTime(hours.opensAt) },
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tiny,
  },
  badge: { flexShrink: 1 },
});
