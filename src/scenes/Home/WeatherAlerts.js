import { useNavigation } from "@react-navigation/native";

import WeatherAlertNotice from "~/containers/WeatherAlertNotice";
import useForecast from "~/hooks/useForecast";

export default function WeatherAlerts({ response }) {
  const navigation = useNavigation();
  const alerts = useForecast(response.data)?.alerts ?? [];

  // One notice per type: Weather lists the same alert for the following day.
  return alerts
    .filter((alert) => alert === alerts.find(({ type }) => type === alert.type))
    .map((alert) => (
      <WeatherAlertNotice
        key={alert.type}
        alert={alert}
        onPress={() => navigation.navigate("Weather")}
      />
    ));
}
