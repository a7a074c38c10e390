import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "~/theme";

/** Scrolls its chips from edge to edge of a container with the standard padding. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    marginHorizontal: -spacing.medium,
    marginVertical: -spacing.tiny,
  },
  content: { gap: spacing.small, paddingHorizontal: spacing.medium },
});
