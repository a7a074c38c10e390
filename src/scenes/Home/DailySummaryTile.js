import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

const PREVIEW_STORY_COUNT = 3;

export function selectPreviewStories(summary) {
  return summary?.stories.slice(0, PREVIEW_STORY_COUNT) ?? [];
}

export default function DailySummaryTile({ response: { data, source } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const stories = selectPreviewStories(data);

  return (
    <SourceCard
      testID="home-daily-summary"
      source={source}
      icon="creation"
      title={t("assistant.summary.title")}
      caption={data && formatDateTime(data.createdAt)}
      onPress={() => navigation.navigate("DailySummary")}
    >
      {stories.map((story, index) => (
        <View key={story.url} style={styles.story}>
          <Text variant="rowTitle" color="primary">
            {index + 1}
          </Text>
          <Text
            variant={index === 0 ? "rowTitle" : "body"}
            accessibilityLanguage="es"
            style={styles.text}
          >
            {story.title}
          </Text>
        </View>
      ))}
      <View style={styles.footer}>
        <Text variant="captionStrong" color="primary" style={styles.text}>
          {t("assistant.summary.open")}
        </Text>
        <Icon name="chevron-right" />
      </View>
    </SourceCard>
  );
}

const styles = StyleSheet.create({
  story: { flexDirection: "row", gap: spacing.gap },
  text: { flex: 1 },
  footer: { flexDirection: "row", alignItems: "center" },
});
