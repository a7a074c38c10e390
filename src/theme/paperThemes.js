// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme, which would bundle all of Paper.
import { configureFonts, DefaultTheme } from "react-native-paper";

import { darkPalette, lightPalette } from "./colors";
import { fontFamilies, textVariants } from "./typography";

// Each weight is its own font family, so `fontWeight` stays normal.
const baseFont = {
  fontFamily: fontFamilies.regular,
  fontWeight: "normal",
  letterSpacing: 0,
};
const baseFonts = configureFonts({ config: baseFont });
const fonts = {
  ...baseFonts,
  default: baseFont,
  labelLarge: { ...baseFont, ...textVariants.rowTitle },
  headlineSmall: { ...baseFont, ...textVariants.title },
};

function buildPaperTheme(palette, { dark }) {
  const { surface, text, secondaryText, tones } = palette;
  return {
    ...DefaultTheme,
    dark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onBackground: text,
      onSurface: text,
      surfaceVariant: palette.background,
      onSurfaceVariant: secondaryText,
      surfaceDisabled: palette.outline,
      onSurfaceDisabled: secondaryText,
      outlineVariant: palette.outline,
      error: tones.critical.text,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: palette.primaryContainer,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = buildPaperTheme(lightPalette, { dark: false });
export const darkTheme = buildPaperTheme(darkPalette, { dark: true });
