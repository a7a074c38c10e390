import { View } from "react-native";

import { radii, useTheme } from "~/theme";

/** One placeholder of a SkeletonGroup. By default, a full line of text. */
export default function SkeletonShape({
  width = "100%",
  height = 12,
  radius = radii.pill,
}) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.outline,
      }}
    />
  );
}
