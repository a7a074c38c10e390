export { useTheme } from "react-native-paper";

export { MIN_TOUCH_SIZE, radii, spacing } from "./metrics";
export { buildNavigationTheme } from "./navigationTheme";
export { darkTheme, lightTheme } from "./paperThemes";
export { fontFamilies, textVariants } from "./typography";
export { default as useThemedStyles } from "./useThemedStyles";
