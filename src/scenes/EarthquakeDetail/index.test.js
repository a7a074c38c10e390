import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { buildQueryOptions } from "~/network/queries";
import { queryClient } from "~/network/queryClient";
import { buildSourceResponse } from "~/testing/factories/common";
import {
  buildEarthquake,
  buildEarthquakesResponse,
} from "~/testing/factories/earthquakes";
import { installFakeMaps, setDevicePosition } from "~/testing/maps";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

import EarthquakeDetail from ".";

const PATH = "/earthquakes/csn-100";

beforeEach(() => {
  installFakeMaps();
  stubApiResponse(PATH, buildSourceResponse(buildEarthquake()));
});

function renderDetail(id = "csn-100") {
  renderWithProviders(<EarthquakeDetail />, { params: { id } });
}

function cacheList(earthquake) {
  queryClient.setQueryData(
    buildQueryOptions("/earthquakes").queryKey,
    buildEarthquakesResponse([earthquake]),
  );
}

test("measures the distance from the city without a position", async () => {
  renderDetail();

  expect(await screen.findByText(/a 377 km de Ñuñoa/)).toBeOnTheScreen();
});

test("measures the distance from the device", async () => {
  setDevicePosition({ lat: -33.35, lng: -70.6 });

  renderDetail();

  expect(await screen.findByText(/a 366 km de ti/)).toBeOnTheScreen();
});

test("opens offline from the cached list", async () => {
  cacheList(buildEarthquake());
  stubNetworkFailure(PATH);

  renderDetail();

  await screen.findByTestId("offline-banner");
  expect(screen.getByText("38 km al O de Tongoy")).toBeOnTheScreen();
});

test("replaces the cached values with a revision", async () => {
  cacheList(buildEarthquake({ magnitude: 4.8 }));

  renderDetail();

  expect(await screen.findByText("5,4 Mw")).toBeOnTheScreen();
});

test("shares the event with its source", async () => {
  renderDetail();

  await userEvent.press(await screen.findByTestId("earthquake-share"));

  expect(getAdapters().system.shareText).toHaveBeenCalledWith(
    "Sismo de magnitud 5,4: 38 km al O de Tongoy. 14 jul, 09:18, a 41\u00a0km de profundidad. Fuente: CSN https://csn.test/100.html",
  );
});

test("explains an unknown id", async () => {
  renderDetail("csn-0");

  expect(
    await screen.findByText("No encontramos este sismo"),
  ).toBeOnTheScreen();
});

test("writes the epicentre with compass directions", async () => {
  const earthquake = buildEarthquake({ lat: -30.25, lng: -71.89 });
  stubApiResponse(PATH, buildSourceResponse(earthquake));

  renderDetail();

  expect(await screen.findByText("30,25° S · 71,89° O")).toBeOnTheScreen();
});
