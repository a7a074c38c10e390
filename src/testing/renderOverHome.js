import { act, waitFor } from "@testing-library/react-native";

import { navigationRef } from "~/navigation/navigationRef";

import { getCurrentRoute, renderWithProviders } from "./render";

/** Renders `element` above an empty Home screen, so that it can go back. */
export function renderOverHome(element) {
  renderWithProviders(element, { routeNames: ["Home"] });
  const { routes } = navigationRef.getRootState();
  act(() =>
    navigationRef.reset({ index: 1, routes: [{ name: "Home" }, ...routes] }),
  );
}

export function waitForHome() {
  return waitFor(() => expect(getCurrentRoute().name).toBe("Home"));
}
