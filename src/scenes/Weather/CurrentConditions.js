import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import WeatherIllustration from "~/components/WeatherIllustration";
import useDateFormat from "~/hooks/useDateFormat";
import { formatTemperature } from "~/lib/weather";
import { radii, spacing } from "~/theme";

const SUN_EVENT_ICONS = {
  sunrise: "weather-sunset-up",
  sunset: "weather-sunset-down",
};

function SunEvent({ name, instant }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();

  return (
    instant && (
      <View style={styles.sunEvent}>
        <Icon name={SUN_EVENT_ICONS[name]} size={18} color="onHeader" />
        <Text variant="caption" color="onHeader">
          {t(`weather.${name}`, { time: formatTime(instant) })}
        </Text>
      </View>
    )
  );
}

export default function CurrentConditions({ forecast }) {
  const { t } = useTranslation();
  const { current, condition, isNight, today, gradient } = forecast;

  return (
    <LinearGradient colors={gradient} style={styles.sky}>
      <View style={styles.row}>
        <WeatherIllustration
          name={condition.name}
          isNight={isNight}
          size={104}
        />
        <Text
          testID="weather-temperature"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.2}
          style={styles.temperature}
        >
          {formatTemperature(current?.tempC)}
        </Text>
      </View>
      <Text variant="figure" color="onHeader" style={styles.centered}>
        {t(`weather.conditions.${condition.name}`)}
      </Text>
      {today && (
        <>
          <Text color="onHeader" style={styles.centered}>
            {t("weather.range", {
              low: formatTemperature(today.minC),
              high: formatTemperature(today.maxC),
            })}
          </Text>
          <View style={[styles.row, styles.sunEvents]}>
            <SunEvent name="sunrise" instant={today.sunrise} />
            <SunEvent name="sunset" instant={today.sunset} />
          </View>
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of ScrollContent, so that the sky continues the header.
  sky: {
    margin: -spacing.medium,
    marginBottom: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
    paddingBottom: spacing.large,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.medium,
  },
  temperature: { fontSize: 80, lineHeight: 112 },
  centered: { textAlign: "center" },
  sunEvents: { marginTop: spacing.gap },
  sunEvent: { flexDirection: "row", alignItems: "center", gap: 6 },
});
