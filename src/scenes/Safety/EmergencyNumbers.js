import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { spacing } from "~/theme";

const SERVICES = [
  { name: "ambulance", number: "131", icon: "ambulance" },
  { name: "fire", number: "132", icon: "fire-truck" },
  { name: "police", number: "133", icon: "police-badge" },
];

export default function EmergencyNumbers() {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {SERVICES.map(({ name, number, icon }) => {
        const service = t(`safety.services.${name}`);
        return (
          <Card
            key={name}
            testID={`safety-call-${number}`}
            aria-label={t("safety.callLabel", { number, service })}
            onPress={() => openUrl(`tel:${number}`)}
            style={styles.card}
          >
            <Icon name={icon} size={26} color="critical" />
            <Text variant="headline">{number}</Text>
            <Text variant="caption" color="secondaryText">
              {service}
            </Text>
            <View style={styles.call}>
              <Icon name="phone" size={14} />
              <Text variant="captionStrong" color="primary">
                {t("safety.call")}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  card: {
    minWidth: "30%",
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.gap,
  },
  call: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    marginTop: spacing.tiny,
  },
});
