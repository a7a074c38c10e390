import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Pill from "~/components/Pill";
import Headline from "~/containers/Headline";
import { spacing } from "~/theme";

export default function StoriesCard({ stories }) {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="newspaper-variant-outline"
        title={t("assistant.summary.stories")}
      />
      <View style={styles.headlines}>
        {stories.map((story, index) => (
          <Headline
            key={story.url}
            item={story}
            variant={index === 0 ? "figure" : "rowTitle"}
            hasDivider={index > 0}
            badge={
              story.outletCount > 1 && (
                <Pill
                  label={t("assistant.summary.outlets", {
                    count: story.outletCount,
                  })}
                />
              )
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headlines: { marginVertical: -spacing.gap },
});
