export function buildListing(overrides) {
  return {
    id: "1:100:2D:Subtitulada",
    movieId: "100",
    title: "Camanchaca",
    rating: "MA14",
    runtimeMinutes: 103,
    posterUrl: "",
    cinema: "Cinemark Portal Ñuñoa",
    cinemaAddress: "Av. José Pedro Alessandri 1166",
    cinemaUrl: "https://www.cinemark.cl/cartelera/cinemark-portal-nunoa",
    city: "13101",
    format: "2D",
    language: "Subtitulada",
    showtimes: ["2026-07-14T18:30:00-04:00"],
    ...overrides,
  };
}

export function buildCinemaCity(overrides) {
  return {
    code: "13101",
    name: "Santiago",
    timeZone: "America/Santiago",
    distanceKm: 0,
    cinemaCount: 1,
    ...overrides,
  };
}
