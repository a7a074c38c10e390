export default function EarthquakeTile() {
  return null;
}
