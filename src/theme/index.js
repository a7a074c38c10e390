// Paper's Babel plugin rewrites imports only: a re-export would bundle a second copy of Paper,
// with a theme context of its own.
import { useTheme } from "react-native-paper";

export { useTheme };
export { MIN_TOUCH_SIZE, radii, spacing } from "./metrics";
export { buildNavigationTheme } from "./navigationTheme";
export { darkTheme, lightTheme } from "./paperThemes";
export { fontFamilies, textVariants } from "./typography";
export { default as useThemedStyles } from "./useThemedStyles";
