import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { spacing } from "~/theme";

export default function Disclaimer() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityRole="button"
      testID="home-disclaimer"
      onPress={() => navigation.navigate("Sources")}
      style={styles.disclaimer}
    >
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {t("common.disclaimer")}
      </Text>
      <Text variant="captionStrong" color="primary" style={styles.text}>
        {t("home.sources")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disclaimer: { gap: spacing.tiny, padding: spacing.small },
  text: { textAlign: "center" },
});
