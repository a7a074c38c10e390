import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Button from "~/components/Button";
import useCommune from "~/hooks/useCommune";
import { spacing } from "~/theme";

const TRANSPORT = { icon: "subway-variant", route: ["Transport"] };
// `isLocal` screens show the user's city, whichever commune the answer is about.
const SCREENS = {
  earthquake: { icon: "pulse", route: ["Earthquakes"] },
  weather: { icon: "weather-partly-cloudy", route: ["Weather"], isLocal: true },
  fuel: { ...TRANSPORT, icon: "gas-station", isLocal: true },
  subway: { ...TRANSPORT, isSantiagoOnly: true },
  restriction: { ...TRANSPORT, icon: "car-off", isSantiagoOnly: true },
  traffic: { ...TRANSPORT, icon: "traffic-cone", isSantiagoOnly: true },
  pharmacy: { icon: "medical-bag", route: ["Pharmacies"], isLocal: true },
  movies: {
    icon: "movie-open-outline",
    route: ["Explore", { tab: "movies" }],
    isLocal: true,
  },
  indicators: { icon: "chart-line", route: ["Explore", { tab: "finance" }] },
  news: {
    icon: "newspaper-variant-outline",
    route: ["Explore", { tab: "news" }],
  },
  emergency: { icon: "lifebuoy", route: ["Safety"] },
};

/** The phone numbers and sites of an answer, then the screen of each of its topics. */
export default function AnswerActions({ response }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commune = useCommune();
  const topics = response.topics.filter(
    (topic) =>
      SCREENS[topic] &&
      (commune.isGreaterSantiago || !SCREENS[topic].isSantiagoOnly),
  );

  function getLabel(topic) {
    const label = t(`assistant.screens.${topic}`);
    return SCREENS[topic].isLocal && response.commune !== commune.code
      ? t("assistant.screenInCity", { label, city: commune.name })
      : label;
  }

  if (topics.length + response.links.length === 0) {
    return null;
  }

  return (
    <View style={styles.actions}>
      {response.links.map(({ title, url }) => {
        const isPhone = url.startsWith("tel:");
        return (
          <Button
            key={url}
            testID={`ask-link-${url}`}
            isCompact
            mode={isPhone ? "filled" : "outlined"}
            icon={isPhone ? "phone" : "open-in-new"}
            label={title}
            onPress={() => openUrl(url)}
            style={styles.button}
          />
        );
      })}
      {topics.map((topic) => (
        <Button
          key={topic}
          testID={`ask-screen-${topic}`}
          isCompact
          mode="tonal"
          icon={SCREENS[topic].icon}
          label={getLabel(topic)}
          onPress={() => navigation.navigate(...SCREENS[topic].route)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.small,
    marginTop: spacing.gap,
  },
  button: { flexGrow: 1, maxWidth: "100%" },
});
