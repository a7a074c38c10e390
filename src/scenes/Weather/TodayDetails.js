import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Text from "~/components/Text";
import useNumberFormat from "~/hooks/useNumberFormat";
import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import { getUvLevel } from "~/lib/weather";
import { spacing } from "~/theme";

const MIN_CARD_WIDTH = 130;

function DetailCard({ icon, title, value, note, noteColor = "secondaryText" }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      accessible
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <CardHeader icon={icon} title={title} />
      <Text variant="title">{value || "–"}</Text>
      <Text variant="caption" color={noteColor}>
        {note}
      </Text>
    </Card>
  );
}

function splitDaylight({ sunrise, sunset }) {
  const durationMs = Date.parse(sunset) - Date.parse(sunrise);
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.round((durationMs % HOUR_MS) / MINUTE_MS),
  };
}

export default function TodayDetails({ day, current }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useNumberFormat();
  const { gustKmh, uvIndex, rainMm, rainProb } = day;
  const windKmh = current?.windKmh ?? null;
  const uvLevel = uvIndex === null ? null : getUvLevel(uvIndex);

  return (
    <View style={styles.grid}>
      <DetailCard
        icon="weather-windy"
        title={t("weather.wind")}
        value={windKmh !== null && `${formatNumber(windKmh)} km/h`}
        note={
          gustKmh !== null &&
          t("weather.gusts", { speed: formatNumber(gustKmh) })
        }
      />
      <DetailCard
        icon="white-balance-sunny"
        title={t("weather.uvIndex")}
        value={uvLevel && formatNumber(uvIndex)}
        note={uvLevel && t(`weather.uvLevels.${uvLevel.name}`)}
        noteColor={uvLevel?.tone}
      />
      <DetailCard
        icon="water-outline"
        title={t("weather.rainToday")}
        value={rainMm !== null && `${formatNumber(rainMm, 1)} mm`}
        note={
          rainProb !== null &&
          t("weather.probability", { percent: formatPercent(rainProb) })
        }
      />
      <DetailCard
        icon="weather-sunset"
        title={t("weather.daylight")}
        value={
          day.sunrise && day.sunset && t("weather.duration", splitDaylight(day))
        }
        note={t("weather.daylightNote")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.tiny },
});
