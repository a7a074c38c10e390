import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyMessage from "~/components/EmptyMessage";
import Text from "~/components/Text";
import SourceScreen from "~/containers/SourceScreen";
import useNow from "~/hooks/useNow";
import { spacing } from "~/theme";

import CinemaProgramme from "./CinemaProgramme";
import CitySelector from "./CitySelector";
import NoCinema from "./NoCinema";
import { selectCinemas } from "./programme";
import useMovies from "./useMovies";

function Listings({ listings, cities, city, timeZone, selectCity }) {
  const { t } = useTranslation();
  const cinemas = selectCinemas(listings, useNow());
  const citySelector = cities.length > 0 && (
    <CitySelector cities={cities} city={city} onChange={selectCity} />
  );

  if (cinemas.length > 0) {
    return (
      <>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {t("movies.tileTitle")}
          </Text>
          {citySelector}
        </View>
        <CinemaProgramme cinemas={cinemas} timeZone={timeZone} />
      </>
    );
  }

  if (!city && cities.length > 0) {
    return (
      <NoCinema nearestCity={cities[0]} onSelectCity={selectCity}>
        {citySelector}
      </NoCinema>
    );
  }

  return (
    <EmptyMessage
      testID="movies-no-showtimes"
      icon="calendar-clock-outline"
      title={t("movies.noShowtimes.title")}
      text={t("movies.noShowtimes.text")}
    >
      {citySelector}
    </EmptyMessage>
  );
}

export default function Movies(screenProps) {
  const { query, ...selection } = useMovies();

  return (
    <SourceScreen
      testID="movies-screen"
      query={query}
      skeletonRowCounts={[1, 3, 3]}
      {...screenProps}
    >
      {(listings) => <Listings listings={listings} {...selection} />}
    </SourceScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.small,
  },
});
