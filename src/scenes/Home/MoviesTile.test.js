import { screen, userEvent } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildCinemaCity } from "~/testing/factories/movies";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";

import MoviesTile from "./MoviesTile";

function renderTile(city) {
  const movies = [{ id: "100", title: "Camanchaca", posterUrl: "" }];
  const response = buildSourceResponse({ city: buildCinemaCity(city), movies });
  renderWithProviders(<MoviesTile response={response} />, {
    routeNames: ["Explore"],
  });
}

test("opens the listings of the nearby city that it shows", async () => {
  renderTile({ code: "05109", distanceKm: 8 });

  await userEvent.press(screen.getByTestId("home-movies"));

  expect(getCurrentRoute().params).toEqual({
    tab: "movies",
    cityCode: "05109",
  });
});

test("gives the distance of a cinema that is far away", () => {
  renderTile({ name: "Osorno", distanceKm: 1409 });

  expect(screen.getByText(/está en Osorno, a 1\.?409 km/)).toBeOnTheScreen();
});
