import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Sends Android's back button to `onBack` while the screen is focused. null leaves the default. */
export default function useBackHandler(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
