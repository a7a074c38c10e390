import { buildListing } from "~/testing/factories/movies";

import { selectCinemas, selectDays } from "./programme";

function selectDaysAt(timestamp, listings) {
  const now = Date.parse(timestamp);
  return selectDays(listings, { now, timeZone: "America/Santiago" });
}

test("a showtime that has started is dropped", () => {
  const showtimes = ["2026-07-14T18:30:00-04:00", "2026-07-14T21:00:00-04:00"];

  const [day] = selectDaysAt("2026-07-14T18:31:00-04:00", [
    buildListing({ showtimes }),
  ]);

  expect(day.movies[0][0].showtimes).toEqual([showtimes[1]]);
});

test.each([
  ["2026-07-14T22:00:00-04:00", "2026-07-14"],
  ["2026-07-15T00:05:00-04:00", "2026-07-15"],
])("at %s a screening at 00:20 is listed on %s", (now, expectedDate) => {
  const listing = buildListing({ showtimes: ["2026-07-15T00:20:00-04:00"] });

  expect(selectDaysAt(now, [listing])[0].date).toBe(expectedDate);
});

test("the versions of a film are grouped, and more screenings rank first", () => {
  const [day] = selectDaysAt("2026-07-14T09:00:00-04:00", [
    buildListing({ id: "other", movieId: "200" }),
    buildListing({ id: "dubbed" }),
    buildListing({ id: "subtitled" }),
  ]);

  const ids = day.movies.map((listings) => listings.map(({ id }) => id));
  expect(ids).toEqual([["dubbed", "subtitled"], ["other"]]);
});

test("a cinema without an upcoming showtime is dropped", () => {
  const now = Date.parse("2026-07-15T09:00:00-04:00");

  expect(selectCinemas([buildListing()], now)).toEqual([]);
});
