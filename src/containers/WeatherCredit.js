import { StyleSheet } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

// Open-Meteo's licence asks for this wording and link next to its data.
const CREDIT = "Weather data by Open-Meteo.com";
const CREDIT_URL = "https://open-meteo.com/";

export default function WeatherCredit({ color, style }) {
  return (
    <Touchable
      accessibilityRole="link"
      role="link"
      testID="weather-credit"
      onPress={() => openUrl(CREDIT_URL)}
      style={[styles.link, style]}
    >
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.1}
        style={styles.text}
      >
        {CREDIT}
      </Text>
      <Icon name="open-in-new" size={12} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
  },
  text: { flexShrink: 1 },
});
