import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import useNumberFormat from "~/hooks/useNumberFormat";
import { spacing } from "~/theme";

const STATUS_TONES = {
  open: "normal",
  closingSoon: "high",
  later: "warning",
  unconfirmed: "neutral",
};

/** Name, distance, address and hours of an item of `usePharmacies`. */
export default function PharmacySummary({ pharmacy }) {
  const { t } = useTranslation();
  const { formatDistance } = useNumberFormat();
  const { today, formatDate, getLocalDate } = useDateFormat();
  const { name, address, communeName, distanceMeters, status } = pharmacy;

  function getHoursKey() {
    if (pharmacy.schedule === "permanent") {
      return "permanent";
    }
    if (status === "open" && getLocalDate(pharmacy.closesAt) > today) {
      return "openUntilTomorrow";
    }
    return status === "later" && pharmacy.date > today ? "laterDay" : status;
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
        {distanceMeters !== null && (
          <Text testID="pharmacy-distance" variant="rowTitle" color="primary">
            {formatDistance(distanceMeters)}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {address}, {communeName}
      </Text>
      <Pill
        icon="clock-outline"
        tone={STATUS_TONES[status]}
        label={t(`pharmacies.hours.${getHoursKey()}`, {
          opens: pharmacy.opens,
          closes: pharmacy.closes,
          day: formatDate(pharmacy.date, "weekday"),
        })}
        style={styles.hours}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "70%" },
  hours: { alignSelf: "flex-start", marginTop: spacing.small },
});
