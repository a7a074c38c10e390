import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useDateFormat from "~/hooks/useDateFormat";
import useNumberFormat from "~/hooks/useNumberFormat";

const ICONS = {
  storm: "weather-lightning",
  rain: "weather-pouring",
  wind: "weather-windy",
  heat: "sun-thermometer-outline",
  cold: "snowflake-thermometer",
};

export default function WeatherAlertNotice({ alert, onPress }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useDateFormat();
  const { formatNumber } = useNumberFormat();
  const isSevere = alert.severity === "severe";
  const start = formatTime(alert.from);
  const end = formatTime(alert.to);
  const period = t(start === end ? "weather.allDay" : "weather.period", {
    start,
    end,
  });

  return (
    <Notice
      testID={`weather-alert-${alert.type}`}
      tone={isSevere ? "critical" : "high"}
      icon={isSevere ? "alert" : ICONS[alert.type]}
      title={t(`weather.alerts.${alert.type}.title`, {
        day: formatDay(alert.date).toLowerCase(),
      })}
      text={t(`weather.alerts.${alert.type}.text`, {
        value: formatNumber(alert.value),
        period,
      })}
      onPress={onPress}
    />
  );
}
