import { screen, userEvent } from "@testing-library/react-native";

import { buildCommune, buildSourceResponse } from "~/testing/factories/common";
import { buildCinemaCity, buildListing } from "~/testing/factories/movies";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

import Movies from ".";

function renderMovies(
  listingsByCommune,
  { cities = [buildCinemaCity()], ...options } = {},
) {
  stubApiResponse("/movies/cities", buildSourceResponse(cities));
  stubApiResponse("/movies", ({ query }) =>
    buildSourceResponse(listingsByCommune[query.commune] ?? []),
  );
  renderWithProviders(<Movies title="Actualidad" />, options);
}

test("shows the rating, language and showtime of a film", async () => {
  renderMovies({ 13120: [buildListing()] }, { language: "en" });

  expect(await screen.findByTestId("movie-card")).toHaveTextContent(
    /Ages 14\+.*Subtitled in Spanish · 2D.*18:30/,
  );
});

test("shows an unknown language as the provider names it", async () => {
  renderMovies({ 13120: [buildListing({ language: "Coreano" })] });

  expect(await screen.findByText("Coreano · 2D")).toBeOnTheScreen();
});

test("shows the showtimes of the selected day", async () => {
  const showtimes = ["2026-07-14T18:30:00-04:00", "2026-07-15T20:10:00-04:00"];
  renderMovies({ 13120: [buildListing({ showtimes })] });

  await userEvent.press(await screen.findByText("Mañana"));

  expect(screen.getByTestId("showtime")).toHaveTextContent("20:10");
});

test("shows the films of the selected cinema", async () => {
  const otherListing = buildListing({
    title: "Órbita Cero",
    cinema: "Cinemark Oeste",
    cinemaUrl: "https://www.cinemark.cl/cartelera/oeste",
  });
  renderMovies({ 13120: [buildListing(), otherListing] });
  await userEvent.press(await screen.findByTestId("movies-cinema"));

  await userEvent.press(await screen.findByText("Cinemark Oeste"));

  expect(screen.getByTestId("movie-card")).toHaveTextContent(/Órbita Cero/);
});

test("offers the nearest city, in its own time zone, where there is no cinema", async () => {
  renderMovies(
    { 10301: [buildListing()] },
    {
      commune: buildCommune({
        code: "12101",
        timeZone: "America/Punta_Arenas",
      }),
      cities: [
        buildCinemaCity({ code: "10301", name: "Osorno", distanceKm: 1409 }),
      ],
    },
  );

  await userEvent.press(await screen.findByText("Ver cartelera de Osorno"));

  expect(await screen.findByTestId("showtime")).toHaveTextContent("18:30");
});

test("says so when every cached showtime has passed", async () => {
  renderMovies(
    { 13120: [buildListing()] },
    { now: "2026-07-20T09:00:00-04:00" },
  );

  expect(await screen.findByText("No quedan funciones")).toBeOnTheScreen();
});

test("keeps the listings when the list of cities fails", async () => {
  stubNetworkFailure("/movies/cities");
  stubApiResponse("/movies", buildSourceResponse([buildListing()]));

  renderWithProviders(<Movies title="Actualidad" />);

  expect(await screen.findByTestId("movie-card")).toBeOnTheScreen();
});
