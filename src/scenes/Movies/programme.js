import { getLocalDate, HOUR_MS } from "~/lib/time";

// Cinemas list a screening that starts before 05:00 under the previous day.
const DAY_START_MS = 5 * HOUR_MS;

/** Groups `items` into arrays with an equal `getKey`, in order of first appearance. */
function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Returns `{ name, address, url, listings }` for each cinema with a showtime after `now`. */
export function selectCinemas(listings, now) {
  const upcomingListings = listings.filter(
    (listing) => Date.parse(listing.showtimes.at(-1)) >= now,
  );
  return groupItems(upcomingListings, (listing) => listing.cinemaUrl).map(
    (group) => ({
      name: group[0].cinema,
      address: group[0].cinemaAddress,
      url: group[0].cinemaUrl,
      listings: group,
    }),
  );
}

/**
 * Returns `{ date, movies }` for each day with a showtime after `now`. A movie is an array of its
 * listings, with that day's showtimes only; the one with the most screenings is first.
 */
export function selectDays(listings, { now, timeZone }) {
  const screenings = listings
    .flatMap((listing) => listing.showtimes.map((time) => ({ listing, time })))
    .filter(({ time }) => Date.parse(time) >= now)
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .map((screening) => ({
      ...screening,
      date: getLocalDate(
        Math.max(Date.parse(screening.time) - DAY_START_MS, now),
        timeZone,
      ),
    }));

  return groupItems(screenings, ({ date }) => date).map((group) => ({
    date: group[0].date,
    movies: groupItems(group, ({ listing }) => listing.movieId)
      .sort((a, b) => b.length - a.length)
      .map(joinScreenings),
  }));
}

function joinScreenings(screenings) {
  return groupItems(screenings, ({ listing }) => listing.id).map((group) => ({
    ...group[0].listing,
    showtimes: group.map(({ time }) => time),
  }));
}
