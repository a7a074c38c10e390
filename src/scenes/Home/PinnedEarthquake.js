export default function PinnedEarthquake() {
  return null;
}
