import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { navigationRef } from "~/navigation/navigationRef";
import { queryClient } from "~/network/queryClient";
import { useClockStore } from "~/stores/clock";
import { usePreferencesStore } from "~/stores/preferences";
import { lightTheme } from "~/theme";

import { buildCommune, NOW } from "./factories/common";

const Stack = createStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * Renders `element` as a screen with route `params`. `routeNames` adds empty screens that it can
 * navigate to; `getCurrentRoute` tells where it went.
 */
export function renderWithProviders(
  element,
  {
    language = "es",
    commune = buildCommune(),
    now = NOW,
    params,
    routeNames = [],
  } = {},
) {
  usePreferencesStore.setState({
    language,
    commune,
    hasCompletedOnboarding: commune !== null,
  });
  useClockStore.setState({ now: Date.parse(now) });

  return render(
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={lightTheme}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: "none" }}
          >
            <Stack.Screen name="Subject" initialParams={params}>
              {() => element}
            </Stack.Screen>
            {routeNames.map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </QueryClientProvider>,
  );
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
