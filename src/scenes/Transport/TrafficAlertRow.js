import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import { countDays } from "~/lib/time";
import { spacing } from "~/theme";

const CATEGORY_BADGES = {
  incident: { icon: "alert-outline", tone: "high" },
  roadwork: { icon: "account-hard-hat-outline", tone: "warning" },
  bus_detour: { icon: "bus", tone: "info" },
  road_closure: { icon: "minus-circle-outline", tone: "critical" },
  road_damage: { icon: "road-variant", tone: "warning" },
};

export default function TrafficAlertRow({ alert, hasDivider }) {
  const { t } = useTranslation();
  const { today, formatAge, formatDay, getLocalDate } = useDateFormat();
  const linkProps = alert.url
    ? { role: "link", onPress: () => openUrl(alert.url) }
    : { accessible: true };

  function describeAge() {
    if (alert.hasTime) {
      return formatAge(alert.createdAt);
    }
    const date = getLocalDate(alert.createdAt);
    const dayCount = countDays(date, today);
    return dayCount > 1
      ? t("common.age.days", { count: dayCount })
      : formatDay(date).toLowerCase();
  }

  return (
    <ListRow
      testID="traffic-alert"
      {...CATEGORY_BADGES[alert.category]}
      title={
        alert.place
          ? t(`transport.traffic.titles.${alert.category}`, {
              place: alert.place,
            })
          : t("transport.traffic.untitled")
      }
      trailing={false}
      hasDivider={hasDivider}
      style={styles.row}
      {...linkProps}
    >
      <Text variant="caption">{alert.text}</Text>
      <View style={styles.footer}>
        <Text variant="caption" color="secondaryText" style={styles.origin}>
          {alert.providerName} · {describeAge()}
        </Text>
        {alert.url !== "" && <Icon name="open-in-new" size={14} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    marginTop: 2,
  },
  origin: { flexShrink: 1 },
});
