import { Text as NativeText } from "react-native";

import { textVariants, useTheme } from "~/theme";

/** `color` is the name of a theme colour or of a tone. */
export default function Text({
  variant = "body",
  color = "text",
  style,
  ...props
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: colors.tones[color]?.text ?? colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
