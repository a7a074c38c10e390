import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "~/theme";

/** Shares a row between its buttons, and stacks them when their labels do not fit. */
export default function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  cell: { minWidth: "42%", maxWidth: "100%", flexGrow: 1 },
});
