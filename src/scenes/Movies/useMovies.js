import { useNavigation, useRoute } from "@react-navigation/native";

import useCommune from "~/hooks/useCommune";
import useSourceQuery from "~/hooks/useSourceQuery";

/** Loads the listings of the route's `cityCode`, or else of the user's city. */
export default function useMovies() {
  const navigation = useNavigation();
  const commune = useCommune();
  const cityCode = useRoute().params?.cityCode;

  const citiesQuery = useSourceQuery("/movies/cities", {
    commune: commune.code,
  });
  const listingsQuery = useSourceQuery("/movies", {
    commune: cityCode ?? commune.code,
  });
  const cities = citiesQuery.data ?? [];
  const ownCity = cities.find(({ distanceKm }) => distanceKm === 0);
  const city = cityCode
    ? cities.find(({ code }) => code === cityCode)
    : ownCity;

  return {
    // Without listings, only the cities tell "no cinema" from "no showtimes".
    query:
      listingsQuery.data?.length === 0 && !citiesQuery.data
        ? citiesQuery
        : listingsQuery,
    cities,
    city,
    timeZone: (city ?? commune).timeZone,
    // The user's own commune, not its city's code, puts the nearest cinema first.
    selectCity: (code) =>
      navigation.setParams({
        cityCode: code === ownCity?.code ? undefined : code,
      }),
  };
}
