import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Poster from "~/components/Poster";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import useNumberFormat from "~/hooks/useNumberFormat";
import { spacing } from "~/theme";

// Beyond this distance the tile names the nearest cinema instead of showing its films.
const MAX_DISTANCE_KM = 50;

function Posters({ movies }) {
  const { t } = useTranslation();

  if (movies.length === 0) {
    return <Text color="secondaryText">{t("movies.noShowtimes.text")}</Text>;
  }

  return (
    <View
      accessible
      aria-label={movies.map((movie) => movie.title).join(", ")}
      style={styles.posters}
    >
      {movies.map(({ id, title, posterUrl }) => (
        <Poster
          key={id}
          movieId={id}
          title={title}
          url={posterUrl}
          style={styles.poster}
        />
      ))}
    </View>
  );
}

export default function MoviesTile({ response: { data, source } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const city = data?.city;
  const isNearby = city?.distanceKm <= MAX_DISTANCE_KM;
  const cityCode = isNearby && city.distanceKm > 0 ? city.code : undefined;

  return (
    <SourceCard
      testID="home-movies"
      source={source}
      icon="movie-open-outline"
      title={t("movies.tileTitle")}
      caption={isNearby ? `Cinemark · ${city.name}` : "Cinemark"}
      onPress={() =>
        navigation.navigate("Explore", { tab: "movies", cityCode })
      }
    >
      {isNearby && <Posters movies={data.movies} />}
      {city && !isNearby && (
        <Text color="secondaryText">
          {t("movies.noCinema.nearest", {
            name: city.name,
            distance: formatNumber(city.distanceKm),
          })}
        </Text>
      )}
    </SourceCard>
  );
}

const styles = StyleSheet.create({
  posters: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.small,
  },
  poster: { flex: 1, maxWidth: 128 },
});
