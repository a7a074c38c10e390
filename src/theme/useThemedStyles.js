import { useMemo } from "react";
import { useTheme } from "react-native-paper";

export default function useThemedStyles(buildStyles) {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
