import { screen } from "@testing-library/react-native";

import Transport from "~/scenes/Transport";

import { buildSourceResponse } from "./factories/common";
import {
  buildFuelPrice,
  buildRestrictionDay,
  buildSubwayLine,
  buildTrafficAlert,
} from "./factories/transport";
import { renderWithProviders } from "./render";
import { stubApiResponse } from "./server";

export function stubTransportRoutes() {
  const rowsByPath = {
    "/subway": [buildSubwayLine()],
    "/restrictions": [buildRestrictionDay()],
    "/fuel-prices": [buildFuelPrice()],
    "/traffic-alerts": [buildTrafficAlert()],
  };
  for (const [path, rows] of Object.entries(rowsByPath)) {
    stubApiResponse(path, buildSourceResponse(rows));
  }
}

/** Renders the Transport scene with `rows` on the route `path`, and waits for every card. */
export async function renderTransport(path, rows, { source, ...options } = {}) {
  stubTransportRoutes();
  stubApiResponse(path, buildSourceResponse(rows, source));
  renderWithProviders(<Transport />, options);
  for (const name of ["subway", "restriction", "fuel", "traffic"]) {
    await screen.findByTestId(`transport-${name}`);
  }
}
