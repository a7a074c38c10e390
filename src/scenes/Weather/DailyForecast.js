import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import useHasLargeText from "~/hooks/useHasLargeText";
import { formatTemperature } from "~/lib/weather";
import { radii, spacing, useTheme } from "~/theme";

import ConditionIcon from "./ConditionIcon";
import RainChance from "./RainChance";
import TemperatureGradient from "./TemperatureGradient";
import { buildTemperatureRatio } from "./temperatureRange";
import useConditionLabel from "./useConditionLabel";

const BAR_HEIGHT = 6;
const BAR_UNITS = 100;
const NAME_WIDTH = 84;
const VALUE_WIDTH = 30;
const RAIN_WIDTH = 38;

function RangeBar({ day, getRatio }) {
  const { colors } = useTheme();
  const getX = (celsius) => getRatio(celsius) * BAR_UNITS;
  const gradientId = `range-${day.date}`;

  return (
    <View style={[styles.track, { backgroundColor: colors.outline }]}>
      {day.minC !== null && day.maxC !== null && (
        <Svg
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${BAR_UNITS} ${BAR_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <TemperatureGradient
            id={gradientId}
            getPoint={(celsius) => ({ x: getX(celsius), y: 0 })}
          />
          <Rect
            x={getX(day.minC)}
            width={Math.max(getX(day.maxC) - getX(day.minC), BAR_HEIGHT)}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      )}
    </View>
  );
}

function DayRow({ day, getRatio }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const buildLabel = useConditionLabel();
  const name = formatDay(day.date, "weekday");
  const low = formatTemperature(day.minC);
  const high = formatTemperature(day.maxC);
  const valueStyle = { minWidth: VALUE_WIDTH * fontScale, textAlign: "right" };

  return (
    <View
      accessible
      aria-label={buildLabel(day, name, t("weather.range", { low, high }))}
      style={styles.row}
    >
      <Text
        variant="label"
        style={
          hasLargeText ? styles.wideName : { minWidth: NAME_WIDTH * fontScale }
        }
      >
        {name}
      </Text>
      <ConditionIcon weatherCode={day.weatherCode} />
      <RainChance
        percent={day.rainProb}
        style={{ minWidth: RAIN_WIDTH * fontScale }}
      />
      <View style={[styles.range, { minWidth: 3 * VALUE_WIDTH * fontScale }]}>
        <Text color="secondaryText" style={valueStyle}>
          {low}
        </Text>
        <RangeBar day={day} getRatio={getRatio} />
        <Text variant="rowTitle" style={valueStyle}>
          {high}
        </Text>
      </View>
    </View>
  );
}

export default function DailyForecast({ days }) {
  const { t } = useTranslation();
  const getRatio = buildTemperatureRatio(
    days.flatMap((day) => [day.minC, day.maxC]),
  );

  return (
    <Card testID="weather-days">
      <CardHeader icon="calendar-blank-outline" title={t("weather.nextDays")} />
      {days.map((day) => (
        <DayRow key={day.date} day={day} getRatio={getRatio} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // At large text sizes the range moves to a line of its own.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.tiny,
  },
  wideName: { flexGrow: 1 },
  range: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.pill },
});
