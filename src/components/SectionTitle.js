import { StyleSheet } from "react-native";

import { spacing } from "~/theme";

import Text from "./Text";

export default function SectionTitle({ title, style }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="secondaryText"
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.tiny,
    marginBottom: -spacing.tiny,
    marginLeft: spacing.tiny,
  },
});
