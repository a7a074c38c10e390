import { act, screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { buildSourceResponse } from "~/testing/factories/common";
import { buildPharmacy } from "~/testing/factories/pharmacies";
import { installFakeMaps, setDevicePosition } from "~/testing/maps";
import { renderWithProviders } from "~/testing/render";
import {
  getApiRequests,
  stubApiResponse,
  stubNetworkFailure,
} from "~/testing/server";

import Pharmacies from ".";

const POSITION = { lat: -33.45, lng: -70.6 };

beforeEach(() => installFakeMaps());

async function renderRows(rows, { position = null, ...options } = {}) {
  setDevicePosition(position);
  stubApiResponse("/pharmacies", buildSourceResponse(rows.map(buildPharmacy)));
  renderWithProviders(<Pharmacies />, options);
  await screen.findByTestId(/pharmacies-(list|empty)/);
}

test.each([
  [-33.454, "445 m"],
  [-33.471, "2,3 km"],
])("shows the distance to latitude %s as %s", async (lat, expected) => {
  await renderRows([{ lat }], { position: POSITION });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("sends only a coarse position", async () => {
  await renderRows([{}], { position: { lat: -33.4321, lng: -70.6123 } });

  expect(getApiRequests("/pharmacies")[0].query).toEqual({
    commune: "13120",
    lat: "-33.4",
    lng: "-70.6",
  });
});

test.each([
  ["Abierta hasta las 21:00", {}],
  [
    "Abierta hasta mañana a las 08:59",
    { closes: "08:59", closesAt: "2026-07-15T08:59:00-04:00" },
  ],
  [
    "Cierra pronto, a las 10:00",
    { closes: "10:00", closesAt: "2026-07-14T10:00:00-04:00" },
  ],
  [
    "Abre a las 18:00, hasta las 21:00",
    { opens: "18:00", opensAt: "2026-07-14T18:00:00-04:00" },
  ],
  [
    "Abre el miércoles de 09:00 a 21:00",
    {
      date: "2026-07-15",
      opensAt: "2026-07-15T09:00:00-04:00",
      closesAt: "2026-07-15T21:00:00-04:00",
    },
  ],
  [
    "Abierta 24 horas",
    { schedule: "permanent", opensAt: null, closesAt: null },
  ],
  ["De turno, horario sin confirmar", { schedule: "unconfirmed" }],
])("labels the hours: %s", async (expected, values) => {
  await renderRows([values]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("shows no distance without a position", async () => {
  await renderRows([{}]);

  expect(screen.queryByTestId("pharmacy-distance")).toBeNull();
});

test("says that the commune has no pharmacy", async () => {
  await renderRows([{ commune: "13123" }]);

  expect(
    screen.getByText(/Ñuñoa no tiene farmacias de turno/),
  ).toBeOnTheScreen();
});

test("tapping a pharmacy opens directions", async () => {
  await renderRows([{}]);

  await userEvent.press(screen.getByText("Farmacia Plaza"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(
    expect.stringContaining("-33.454%2C-70.6"),
  );
});

test("offers Call only with a valid number", async () => {
  await renderRows([{ id: "1", phone: null }, { id: "2" }]);

  await userEvent.press(screen.getByTestId("pharmacy-call"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith("tel:+56222345678");
});

test("keeps the cached list when the position arrives offline", async () => {
  await renderRows([{}]);
  stubNetworkFailure("/pharmacies");

  act(() => setDevicePosition(POSITION));

  await screen.findByTestId("offline-banner");
  expect(screen.getByText("445 m")).toBeOnTheScreen();
});

test("links to the ministry once every cached shift has ended", async () => {
  await renderRows([{}], { now: "2026-07-14T21:00:00-04:00" });

  expect(screen.getByText("Ver el mapa del Minsal")).toBeOnTheScreen();
});

test("the map clusters close pins and omits a row without coordinates", async () => {
  await renderRows([
    { id: "1", lat: -33.45 },
    { id: "2", lat: -33.4501 },
    { id: "3", lat: -33.49 },
    { id: "4", lat: null, lng: null },
  ]);

  await userEvent.press(screen.getByTestId("pharmacies-view-map"));

  expect(screen.getByTestId("pharmacy-cluster")).toHaveTextContent("2");
  expect(screen.getAllByTestId("pharmacy-pin")).toHaveLength(1);
});

test("a pin shows its pharmacy", async () => {
  await renderRows([
    { id: "1" },
    { id: "2", lat: -33.49, name: "Farmacia Sur" },
  ]);
  await userEvent.press(screen.getByTestId("pharmacies-view-map"));

  await userEvent.press(screen.getByRole("button", { name: "Farmacia Sur" }));

  expect(screen.getByTestId("pharmacy-card")).toHaveTextContent(/Farmacia Sur/);
});

test("has no map toggle without a Maps key", async () => {
  installFakeMaps({ isAvailable: false });

  await renderRows([{}]);

  expect(screen.queryByTestId("pharmacies-view-map")).toBeNull();
});
