import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import SkeletonShape from "~/components/SkeletonShape";
import { spacing } from "~/theme";

/** The shape of a ReplyRow, for a SkeletonGroup. */
export default function ReplySkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonShape width={36} height={36} />
      <Card style={styles.bubble}>
        <SkeletonShape width="40%" />
        <SkeletonShape width="85%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.small },
  bubble: { flex: 1, borderTopLeftRadius: spacing.tiny },
});
