import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the height that the system's bottom bar covers. In a tab, the tab bar absorbs it. */
export default function useBottomInset() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}
