import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import WeatherIllustration from "~/components/WeatherIllustration";
import SourceCard from "~/containers/SourceCard";
import WeatherCredit from "~/containers/WeatherCredit";
import useDateFormat from "~/hooks/useDateFormat";
import useForecast from "~/hooks/useForecast";
import useNumberFormat from "~/hooks/useNumberFormat";
import { formatTemperature } from "~/lib/weather";
import { radii, spacing } from "~/theme";
import { weatherColors } from "~/theme/weatherColors";

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function formatRange({ minC, maxC }) {
  return `${formatTemperature(minC)} / ${formatTemperature(maxC)}`;
}

function TomorrowRow({ day }) {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormat();

  return (
    <View style={[styles.row, styles.tomorrow]}>
      <Text variant="label" color="onHeader">
        {t("common.tomorrow")} {formatRange(day)}
      </Text>
      {day.rainProb !== null && (
        <View style={styles.rain}>
          <Icon name="water" size={16} color="onHeader" />
          <Text variant="label" color="onHeader">
            {t("weather.rainChance", { percent: formatPercent(day.rainProb) })}
          </Text>
        </View>
      )}
    </View>
  );
}

export default function WeatherTile({ response: { data, source } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useDateFormat();
  const forecast = useForecast(data);

  if (!forecast) {
    return (
      <SourceCard
        testID="home-weather"
        source={source}
        icon="weather-partly-cloudy"
        title={t("weather.title")}
      />
    );
  }

  const { current, condition, isNight, today, tomorrow, gradient } = forecast;
  return (
    <LinearGradient colors={gradient} {...DIAGONAL} style={styles.tile}>
      <Touchable
        accessibilityRole="button"
        testID="home-weather"
        accessibilityHint={t("weather.openHint")}
        onPress={() => navigation.navigate("Weather")}
        style={styles.summary}
      >
        {!source.isAvailable && (
          <Pill
            tone="warning"
            label={`${t("common.sourceUnavailable")} · ${formatAge(source.fetchedAt)}`}
            style={styles.warning}
          />
        )}
        <View>
          <View style={styles.row}>
            <Text variant="display" color="onHeader">
              {formatTemperature(current?.tempC)}
            </Text>
            <WeatherIllustration
              name={condition.name}
              isNight={isNight}
              size={64}
            />
          </View>
          <View style={styles.row}>
            <Text variant="rowTitle" color="onHeader">
              {t(`weather.conditions.${condition.name}`)}
            </Text>
            {today && (
              <Text variant="label" color="onHeader">
                {t("common.today")} {formatRange(today)}
              </Text>
            )}
          </View>
        </View>
        {tomorrow && <TomorrowRow day={tomorrow} />}
      </Touchable>
      <WeatherCredit color="onHeader" style={styles.credit} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden", borderRadius: radii.card },
  summary: {
    gap: spacing.gap,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.medium,
  },
  warning: { alignSelf: "flex-start", marginTop: spacing.tiny },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  tomorrow: {
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: weatherColors.divider,
  },
  rain: { flexDirection: "row", alignItems: "center", gap: spacing.tiny },
  credit: {
    alignSelf: "flex-start",
    marginTop: -spacing.small,
    paddingHorizontal: spacing.medium,
  },
});
