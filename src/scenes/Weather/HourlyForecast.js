import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import { formatTemperature } from "~/lib/weather";
import { spacing } from "~/theme";

import ConditionIcon from "./ConditionIcon";
import RainChance from "./RainChance";
import TemperatureGradient from "./TemperatureGradient";
import { buildTemperatureRatio } from "./temperatureRange";
import useConditionLabel from "./useConditionLabel";

const COLUMN_WIDTH = 54;
const CHART_HEIGHT = 32;
const DOT_RADIUS = 4;

function TemperatureChart({ hours, columnWidth }) {
  const getRatio = buildTemperatureRatio(hours.map((hour) => hour.tempC));
  const getY = (celsius) =>
    DOT_RADIUS + (1 - getRatio(celsius)) * (CHART_HEIGHT - 2 * DOT_RADIUS);
  const points = hours.flatMap(({ tempC }, index) =>
    tempC === null ? [] : [[(index + 0.5) * columnWidth, getY(tempC)]],
  );

  return (
    points.length > 1 && (
      <Svg width={hours.length * columnWidth} height={CHART_HEIGHT}>
        <TemperatureGradient
          id="hourly"
          getPoint={(celsius) => ({ x: 0, y: getY(celsius) })}
        />
        <Polyline
          points={points.join(" ")}
          fill="none"
          stroke="url(#hourly)"
          strokeWidth={2}
        />
        {points.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill="url(#hourly)" />
        ))}
      </Svg>
    )
  );
}

function HourColumn({ hour, width }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const buildLabel = useConditionLabel();
  const time = hour.isCurrent ? t("weather.now") : formatTime(hour.time);
  const temperature = formatTemperature(hour.tempC);

  return (
    <View
      accessible
      aria-label={buildLabel(hour, time, temperature)}
      style={[styles.column, { width }]}
    >
      <Text
        variant={hour.isCurrent ? "captionStrong" : "caption"}
        color={hour.isCurrent ? "text" : "secondaryText"}
      >
        {time}
      </Text>
      <ConditionIcon weatherCode={hour.weatherCode} isNight={hour.isNight} />
      <RainChance percent={hour.rainProb} />
      <Text variant="rowTitle">{temperature}</Text>
    </View>
  );
}

export default function HourlyForecast({ hours }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnWidth = COLUMN_WIDTH * Math.max(1, fontScale);

  return (
    <Card testID="weather-hours">
      <CardHeader icon="clock-outline" title={t("weather.nextHours")} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        <View style={styles.content}>
          <View style={styles.columns}>
            {hours.map((hour) => (
              <HourColumn key={hour.time} hour={hour} width={columnWidth} />
            ))}
          </View>
          <TemperatureChart hours={hours} columnWidth={columnWidth} />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.medium },
  content: { gap: spacing.tiny, paddingHorizontal: spacing.small },
  columns: { flexDirection: "row" },
  column: { alignItems: "center", gap: spacing.tiny },
});
