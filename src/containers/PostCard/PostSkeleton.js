import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import SkeletonShape from "~/components/SkeletonShape";
import { radii, spacing } from "~/theme";

/** The shape of a PostCard, for a SkeletonGroup. */
export default function PostSkeleton({ hasPhoto = false }) {
  return (
    <Card>
      <View style={styles.row}>
        <SkeletonShape width={40} height={40} />
        <View style={styles.author}>
          <SkeletonShape width="45%" />
          <SkeletonShape width="70%" height={10} />
        </View>
      </View>
      <SkeletonShape />
      <SkeletonShape width="60%" />
      {hasPhoto && <SkeletonShape height={140} radius={radii.small} />}
      <View style={styles.row}>
        <SkeletonShape width={40} height={20} />
        <SkeletonShape width={40} height={20} />
        <SkeletonShape width={40} height={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  author: { flex: 1, gap: spacing.small },
});
