import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { setOnline } from "~/stores/connection";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { installFakeNotifications } from "~/testing/notifications";
import { renderWithProviders } from "~/testing/render";

import NotificationSettings from ".";

function renderSettings(options) {
  installFakeNotifications(options);
  renderWithProviders(<NotificationSettings />);
}

function getPrefs() {
  return useNotificationSettingsStore.getState().prefs;
}

test("switches a kind off", async () => {
  renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: /Clima del día/ }));

  expect(getPrefs().dailyWeather).toBe(false);
});

test("changes the minimum magnitude", () => {
  renderSettings();

  fireEvent(screen.getByTestId("notification-magnitude"), "valueChange", 6.5);

  expect(getPrefs().minMagnitude).toBe(6.5);
  expect(screen.getByText("6,5")).toBeOnTheScreen();
});

test("limits earthquakes to a radius", async () => {
  renderSettings();

  await userEvent.press(screen.getByRole("radio", { name: "200 km" }));

  expect(getPrefs().maxDistanceKm).toBe(200);
});

test("disables all five toggles without the permission", () => {
  renderSettings({ permission: "blocked" });

  expect(screen.getAllByRole("switch", { disabled: true })).toHaveLength(5);
});

test("links to the system settings when the permission is blocked", async () => {
  renderSettings({ permission: "blocked" });

  await userEvent.press(screen.getByRole("button", { name: "Abrir ajustes" }));

  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});

test("enables the toggles once the user allows notifications", async () => {
  renderSettings({ permission: "denied" });

  await userEvent.press(screen.getByTestId("notification-allow"));

  expect(screen.getByRole("switch", { name: /Sismos/ })).toBeEnabled();
});

test("says that a change made offline will be sent later", async () => {
  setOnline(false);
  renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: /Tránsito/ }));

  expect(screen.getByText(/Guardamos tus cambios/)).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])(
  "with relay delivery %s, shows %i delay notices",
  (hasRelayDelivery, count) => {
    useNotificationSettingsStore.setState({ hasRelayDelivery });

    renderSettings();

    expect(screen.queryAllByTestId("notification-delay")).toHaveLength(count);
  },
);
