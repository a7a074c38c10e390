import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";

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

function buildPaperTheme(baseTheme, palette) {
  const { surface, text, secondaryText, tones } = palette;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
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

export const lightTheme = buildPaperTheme(MD3LightTheme, lightPalette);
export const darkTheme = buildPaperTheme(MD3DarkTheme, darkPalette);
