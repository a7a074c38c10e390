export default function EarthquakeDetail() {
  return null;
}
