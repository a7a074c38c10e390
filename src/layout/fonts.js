import { OpenSans_300Light } from "@expo-google-fonts/open-sans/300Light";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";

export function loadFonts() {
  return loadAsync({
    OpenSans_300Light,
    OpenSans_400Regular,
    OpenSans_600SemiBold,
    OpenSans_700Bold,
    MaterialDesignIcons,
  });
}
