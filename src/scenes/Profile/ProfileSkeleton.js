import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import SkeletonGroup from "~/components/SkeletonGroup";
import SkeletonShape from "~/components/SkeletonShape";
import PostSkeleton from "~/containers/PostCard/PostSkeleton";
import { spacing } from "~/theme";

export default function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <SkeletonShape width={88} height={88} />
        <SkeletonShape width="50%" height={20} />
        <SkeletonShape width="70%" height={36} />
        <SkeletonShape height={52} />
      </Card>
      <PostSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.medium,
    paddingTop: spacing.large,
  },
});
