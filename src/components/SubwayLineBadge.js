import { StyleSheet, View } from "react-native";

import { LINE_STATES } from "~/lib/subway";
import { fontFamilies, radii, useTheme } from "~/theme";
import { subwayColors } from "~/theme/subwayColors";

import Icon from "./Icon";
import Text from "./Text";

/** A decorative disc in the line's colour. Any `state` but normal adds a corner mark. */
export default function SubwayLineBadge({ name, state = "normal", style }) {
  const { colors } = useTheme();
  const { fill, text } = subwayColors[name];
  const markStyle = {
    borderColor: colors.surface,
    backgroundColor: colors.tones[LINE_STATES[state].tone].text,
  };

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: fill }, style]}>
      <Text allowFontScaling={false} style={[styles.name, { color: text }]}>
        {name}
      </Text>
      {state !== "normal" && (
        <View style={[styles.mark, markStyle]}>
          <Icon
            name={state === "unknown" ? "help" : "exclamation-thick"}
            size={11}
            color="surface"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  name: { fontFamily: fontFamilies.bold, fontSize: 12.5, lineHeight: 18 },
  mark: {
    position: "absolute",
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
