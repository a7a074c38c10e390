import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import Headline from "~/containers/Headline";
import SourceCard from "~/containers/SourceCard";
import { spacing } from "~/theme";

const STORY_COUNT = 3;

/** `shownStories` are already on Home, so they fill this tile only when no other story does. */
export default function NewsTile({ response: { data, source }, shownStories }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShown = (story) => shownStories.some(({ url }) => url === story.url);
  const stories = [...(data ?? [])]
    .sort((a, b) => isShown(a) - isShown(b))
    .slice(0, STORY_COUNT);

  return (
    <SourceCard
      testID="home-news"
      source={source}
      icon="newspaper-variant-outline"
      title={t("news.tileTitle")}
      caption={t("news.tileCaption")}
    >
      {stories.length === 0 ? (
        <Text color="secondaryText">{t("news.empty.text")}</Text>
      ) : (
        <View style={styles.headlines}>
          {stories.map((story, index) => (
            <Headline key={story.id} item={story} hasDivider={index > 0} />
          ))}
        </View>
      )}
      <Button
        testID="home-news-all"
        mode="tonal"
        isCompact
        label={t("news.seeAll")}
        onPress={() => navigation.navigate("Explore", { tab: "news" })}
      />
    </SourceCard>
  );
}

const styles = StyleSheet.create({
  headlines: { marginTop: -spacing.gap, marginBottom: -spacing.small },
});
