import { DefaultTheme } from "@react-navigation/native";

export function buildNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
  };
}
