import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

import Sources from ".";

const CSN = {
  key: "csn",
  name: "CSN",
  credit: "Centro",
  url: "https://csn.test/",
  isAvailable: true,
};
const USGS = {
  key: "usgs",
  name: "USGS",
  credit: "Survey",
  isAvailable: false,
  isFallback: true,
};

test("shows an unused fallback as standing by", async () => {
  stubApiResponse("/sources", [
    { name: "earthquakes", providers: [CSN, USGS] },
  ]);

  renderWithProviders(<Sources />);

  expect(await screen.findByText("De respaldo")).toBeOnTheScreen();
});

test("opens a provider's site", async () => {
  stubApiResponse("/sources", [{ name: "earthquakes", providers: [CSN] }]);
  renderWithProviders(<Sources />);

  await userEvent.press(await screen.findByText("CSN"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(
    "https://csn.test/",
  );
});

test("shows the disclaimer without a connection", async () => {
  stubNetworkFailure("/sources");

  renderWithProviders(<Sources />);
  await screen.findByTestId("load-failure");

  expect(screen.getByText(/sin relación con el gobierno/)).toBeOnTheScreen();
});
