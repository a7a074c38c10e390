import { screen, userEvent } from "@testing-library/react-native";

import {
  buildEarthquake,
  buildEarthquakesResponse,
} from "~/testing/factories/earthquakes";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";

import PinnedEarthquake from "./PinnedEarthquake";

function renderEvents(...events) {
  const strongEarthquakes = events.map((values) =>
    buildEarthquake({ magnitude: 6, lat: -33, ...values }),
  );
  renderWithProviders(
    <PinnedEarthquake
      response={buildEarthquakesResponse([], { strongEarthquakes })}
    />,
    { routeNames: ["Safety"] },
  );
}

test("links a strong nearby event to the safety screen", async () => {
  renderEvents({ time: "2026-07-13T21:31:00-04:00" });

  await userEvent.press(screen.getByTestId("home-safety"));

  expect(getCurrentRoute().name).toBe("Safety");
});

test("prefers the main shock to a newer aftershock", () => {
  renderEvents({ magnitude: 6.1 }, { magnitude: 7.5 });

  expect(screen.getByText("7,5")).toBeOnTheScreen();
});

test.each([
  ["is 12 hours old", { time: "2026-07-13T21:30:00-04:00" }],
  ["is over 300 km away", { lat: -30.7, lng: -70.6 }],
])("ignores an event that %s", (_description, values) => {
  renderEvents(values);

  expect(screen.queryByTestId("home-pinned-earthquake")).toBeNull();
});
