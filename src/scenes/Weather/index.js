import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import SourceContent from "~/containers/SourceContent";
import SourceFooter from "~/containers/SourceFooter";
import SourceWarning from "~/containers/SourceWarning";
import WeatherAlertNotice from "~/containers/WeatherAlertNotice";
import WeatherCredit from "~/containers/WeatherCredit";
import useCommune from "~/hooks/useCommune";
import useForecast from "~/hooks/useForecast";
import useSourceQuery from "~/hooks/useSourceQuery";

import CurrentConditions from "./CurrentConditions";
import DailyForecast from "./DailyForecast";
import HourlyForecast from "./HourlyForecast";
import TodayDetails from "./TodayDetails";

export default function Weather() {
  const { t } = useTranslation();
  const commune = useCommune();
  const query = useSourceQuery("/weather", { commune: commune.code });
  const forecast = useForecast(query.data);

  return (
    <Screen
      testID="weather-screen"
      title={commune.name}
      color={forecast?.gradient[0]}
      updatedAt={query.updatedAt}
    >
      <SourceContent
        query={query}
        skeletonHeroHeight={200}
        skeletonRowCounts={[2, 4]}
      >
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <CurrentConditions forecast={forecast} />
            <SourceWarning source={query.source} />
            {forecast.alerts.map((alert) => (
              <WeatherAlertNotice key={alert.type + alert.date} alert={alert} />
            ))}
            {forecast.hours.length > 0 && (
              <HourlyForecast hours={forecast.hours} />
            )}
            {forecast.days.length > 0 && <DailyForecast days={forecast.days} />}
            {forecast.today && (
              <TodayDetails day={forecast.today} current={forecast.current} />
            )}
            <View style={styles.footer}>
              <SourceFooter source={query.source} />
              <Text variant="caption" color="secondaryText" style={styles.note}>
                {t("weather.alertsNote")}
              </Text>
              <WeatherCredit color="primary" />
            </View>
          </ScrollContent>
        )}
      </SourceContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center" },
  note: { textAlign: "center" },
});
