import { NavigationContainer } from "@react-navigation/native";

import { usePreferencesStore } from "~/stores/preferences";
import { buildNavigationTheme, useThemedStyles } from "~/theme";

import { linking } from "./linking";
import { navigationRef } from "./navigationRef";
import RootStack from "./RootStack";

export default function Navigation({ onReady }) {
  const theme = useThemedStyles(buildNavigationTheme);
  const hasCompletedOnboarding = usePreferencesStore(
    (state) => state.hasCompletedOnboarding,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={{ ...linking, enabled: hasCompletedOnboarding }}
      onReady={onReady}
    >
      <RootStack />
    </NavigationContainer>
  );
}
