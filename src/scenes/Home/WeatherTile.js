export default function WeatherTile() {
  return null;
}
