import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useNumberFormat from "~/hooks/useNumberFormat";
import { getChangePercent } from "~/lib/indicators";

const DIRECTIONS = {
  1: { icon: "menu-up", labelKey: "finance.change.up" },
  0: { icon: "equal", labelKey: "finance.change.none" },
  "-1": { icon: "menu-down", labelKey: "finance.change.down" },
};

/** The change from the previous entry. It has no colour: a rise is neither good nor bad. */
export default function IndicatorChange({ indicator }) {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormat();
  const change = getChangePercent(indicator);

  if (indicator.isStale) {
    return (
      <Text variant="captionStrong" color="warning">
        {t("finance.stale")}
      </Text>
    );
  }
  if (change === null) {
    return null;
  }

  const { icon, labelKey } = DIRECTIONS[Math.sign(change)];
  const percent = formatPercent(Math.abs(change), 2);
  return (
    <View
      accessible
      aria-label={t(labelKey, { percent })}
      style={styles.change}
    >
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {percent}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", marginLeft: -4 },
});
