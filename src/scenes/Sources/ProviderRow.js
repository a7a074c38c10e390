import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

const STATUS_PILLS = {
  available: { tone: "normal", icon: "check" },
  standby: { tone: "neutral", icon: "pause" },
  unavailable: { tone: "warning", icon: "alert-outline" },
};

/** `status` is a key of STATUS_PILLS; static data has none. */
export default function ProviderRow({ name, credit, url, status }) {
  const { t } = useTranslation();

  return (
    <Touchable
      testID="provider-row"
      role="link"
      onPress={() => openUrl(url)}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
          {status && (
            <Pill
              label={t(`sources.statuses.${status}`)}
              {...STATUS_PILLS[status]}
            />
          )}
        </View>
        <Text variant="caption" color="secondaryText">
          {credit}
        </Text>
      </View>
      <Icon name="open-in-new" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.small,
  },
  name: { flexShrink: 1 },
});
