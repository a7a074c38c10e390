import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";

import RestrictionDay from "./RestrictionDay";
import VehicleRow from "./VehicleRow";

/** `source` describes only the episodes, so the calendar shows whatever its state is. */
export default function RestrictionCard({ data, source, icon, title, testID }) {
  const { t } = useTranslation();
  const { today, formatTime } = useDateFormat();
  // A cached response can start before today.
  const days = data.filter((day) => day.date >= today);
  const activeDay = days.find((day) => day.active);
  const isOutOfSeason = days.every(
    (day) => day.state === "out_of_season" && !day.episode,
  );

  return (
    <Card testID={testID}>
      <CardHeader
        icon={icon}
        title={title}
        caption={
          activeDay &&
          `${formatTime(activeDay.startsAt)}–${formatTime(activeDay.endsAt)}`
        }
      />
      {isOutOfSeason ? (
        <Text color="secondaryText">
          {t(
            days.length > 0
              ? "transport.restriction.states.out_of_season"
              : "transport.restriction.expired",
          )}
        </Text>
      ) : (
        days.map((day) => <RestrictionDay key={day.date} day={day} />)
      )}
      {!isOutOfSeason && !source.isAvailable && (
        <Notice
          testID="restriction-source-warning"
          tone="warning"
          icon="alert-outline"
          title={t("common.sourceUnavailable")}
          text={t("transport.restriction.episodesUnavailable")}
        />
      )}
      <VehicleRow />
      {activeDay && (
        <Text variant="caption" color="secondaryText">
          {t("transport.restriction.rules")}
          {"\n"}
          {t("transport.restriction.credit", { credit: activeDay.credit })}
        </Text>
      )}
    </Card>
  );
}
