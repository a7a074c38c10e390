export default function WeatherAlerts() {
  return null;
}
