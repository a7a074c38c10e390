import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Notice from "~/components/Notice";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import useNow from "~/hooks/useNow";
import { getVerdict, hasEnded, VERDICT_STYLES } from "~/lib/restriction";
import { useVehicleStore } from "~/stores/vehicle";
import { spacing } from "~/theme";

import DigitGroup from "./DigitGroup";

const EPISODE_TONES = {
  alerta: "warning",
  preemergencia: "high",
  emergencia: "critical",
};

export default function RestrictionDay({ day }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useDateFormat();
  const now = useNow();
  const vehicle = useVehicleStore((state) => state.vehicle);
  const isOver = hasEnded(day, now);
  const verdict = vehicle && !isOver ? getVerdict(day, vehicle) : null;

  return (
    <View testID={`restriction-${day.date}`} style={styles.day}>
      <View style={styles.heading}>
        <Text variant="rowTitle">
          {formatDay(day.date)}{" "}
          <Text color="secondaryText">{formatDate(day.date, "weekday")}</Text>
        </Text>
        {isOver && (
          <Pill tone="neutral" label={t("transport.restriction.ended")} />
        )}
        {verdict && (
          <Pill
            {...VERDICT_STYLES[verdict]}
            label={t(`transport.restriction.verdicts.${verdict}`)}
          />
        )}
      </View>
      {day.active ? (
        <View style={styles.groups}>
          <DigitGroup group="catalytic" digits={day.digits} />
          <DigitGroup group="nonCatalytic" digits={day.nonCatalyticDigits} />
        </View>
      ) : (
        <Text color="secondaryText">
          {t(`transport.restriction.states.${getExplanationKey(day)}`)}
        </Text>
      )}
      {day.episode && (
        <Notice
          testID="restriction-episode"
          role="link"
          icon="weather-hazy"
          tone={EPISODE_TONES[day.episode.level]}
          title={t(`transport.episodes.${day.episode.level}.title`)}
          text={t(`transport.episodes.${day.episode.level}.text`)}
          onPress={() => openUrl(day.episode.url)}
        />
      )}
    </View>
  );
}

function getExplanationKey({ state, isHoliday, episode }) {
  if (state === "not_published") {
    return state;
  }
  if (episode?.mayAddNonCatalyticDigits) {
    return "episodeOnly";
  }
  return state === "unrestricted" && isHoliday ? "holiday" : state;
}

const styles = StyleSheet.create({
  day: { gap: spacing.small },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tiny,
  },
  groups: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.small,
  },
});
