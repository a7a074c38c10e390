const PADDING_FACTOR = 1.3;

/** Returns the map region around `points`, which have `lat` and `lng`, at least `minDelta` wide. */
export function fitRegion(points, minDelta) {
  const [latitude, latitudeDelta] = fitAxis(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = fitAxis(points.map(({ lng }) => lng));
  return {
    latitude,
    longitude,
    latitudeDelta: Math.max(latitudeDelta, minDelta),
    longitudeDelta: Math.max(longitudeDelta, minDelta),
  };
}

function fitAxis(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, (max - min) * PADDING_FACTOR];
}
