import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useCommune from "~/hooks/useCommune";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

export default function CityButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useCommune();

  return (
    <Touchable
      accessibilityRole="button"
      testID="home-city"
      aria-label={t("home.changeCity", { name })}
      onPress={() => navigation.navigate("CityPicker")}
      style={styles.button}
    >
      <Icon name="map-marker" color="onHeader" />
      <Text
        variant="title"
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon name="chevron-down" color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    marginLeft: -spacing.tiny,
  },
  name: { flexShrink: 1 },
});
