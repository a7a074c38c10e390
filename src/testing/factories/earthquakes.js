import { buildSourceResponse } from "./common";

export function buildEarthquake(overrides) {
  return {
    id: "csn-100",
    magnitude: 5.4,
    magnitudeType: "Mw",
    depthKm: 41,
    lat: -30.25,
    lng: -71.89,
    place: "38 km al O de Tongoy",
    time: "2026-07-14T09:18:00-04:00",
    isFelt: false,
    agency: "csn",
    url: "https://csn.test/100.html",
    ...overrides,
  };
}

export function buildEarthquakesResponse(
  earthquakes,
  { strongEarthquakes = [], ...source } = {},
) {
  return { ...buildSourceResponse(earthquakes, source), strongEarthquakes };
}
