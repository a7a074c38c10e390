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

export function isPhoneLink({ url }) {
  return url.startsWith("tel:");
}

/** A button for each of `links`, then for the screen of each of `topics`, about `communeCode`. */
export default function AnswerActions({ links, topics = [], communeCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commune = useCommune();
  const screenTopics = topics.filter(
    (topic) =>
      SCREENS[topic] &&
      (commune.isGreaterSantiago || !SCREENS[topic].isSantiagoOnly),
  );

  function getLabel(topic) {
    const label = t(`assistant.screens.${topic}`);
    return SCREENS[topic].isLocal && communeCode !== commune.code
      ? t("assistant.screenInCity", { label, city: commune.name })
      : label;
  }

  if (screenTopics.length + links.length === 0) {
    return null;
  }

  return (
    <View style={styles.actions}>
      {links.map(({ title, url }) => {
        const isPhone = isPhoneLink({ url });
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
      {screenTopics.map((topic) => (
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
  },
  button: { flexGrow: 1, maxWidth: "100%" },
});
