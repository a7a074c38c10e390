import { StyleSheet, View } from "react-native";

import { radii, spacing } from "~/theme";

import Card from "./Card";
import SkeletonGroup from "./SkeletonGroup";
import SkeletonShape from "./SkeletonShape";

/**
 * Stands in for loading cards. `rowCounts` has one entry per card: its number of rows.
 * `heroHeight` adds a block above them, for a map or a sky.
 */
export default function Skeleton({ rowCounts = [6], heroHeight }) {
  return (
    <SkeletonGroup>
      {heroHeight && <SkeletonShape height={heroHeight} radius={radii.card} />}
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <SkeletonShape width={48} height={48} radius={radii.small} />
              <View style={styles.lines}>
                <SkeletonShape width="80%" />
                <SkeletonShape width="50%" />
              </View>
            </View>
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  lines: { flex: 1, gap: spacing.small },
});
