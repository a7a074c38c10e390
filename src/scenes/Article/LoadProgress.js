import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

/** A bar over the top edge of its parent. `progress` runs from 0 to 1. */
export default function LoadProgress({ progress }) {
  const { t } = useTranslation();

  return (
    <View testID="article-progress" style={styles.bar}>
      <ProgressBar aria-label={t("common.loading")} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, right: 0, left: 0, height: 4 },
});
