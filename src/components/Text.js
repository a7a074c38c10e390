import { Text as NativeText } from "react-native";

import { textVariants, useTheme } from "~/theme";

// Like the systems' own type scales, large styles grow less than body text does.
const MAX_FONT_SCALES = {
  display: 1.4,
  headline: 1.4,
  title: 1.6,
  figure: 1.8,
};

/** `color` is the name of a theme colour or of a tone. */
export default function Text({
  variant = "body",
  color = "text",
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...props
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textVariants[variant],
        { color: colors.tones[color]?.text ?? colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
