import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { useToastStore } from "~/stores/toast";
import {
  getDevicePath,
  installFakeNotifications,
} from "~/testing/notifications";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

import DeviceDataRow from "./DeviceDataRow";

async function confirmDeletion() {
  installFakeNotifications();
  renderWithProviders(<DeviceDataRow />);
  await userEvent.press(screen.getByTestId("account-delete-device"));
  await userEvent.press(await screen.findByTestId("dialog-confirm"));
  await waitFor(() => expect(useToastStore.getState().isVisible).toBe(true));
}

test("switches the alerts off once the server has deleted the device", async () => {
  stubApiResponse(await getDevicePath(), null, {
    method: "DELETE",
    status: 204,
  });

  await confirmDeletion();

  expect(useNotificationSettingsStore.getState().prefs.quake).toBe(false);
});

test("keeps the preferences and says why when the request fails", async () => {
  stubNetworkFailure(await getDevicePath(), { method: "DELETE" });

  await confirmDeletion();

  expect(useToastStore.getState().message).toMatch(/No hay conexión/);
  expect(useNotificationSettingsStore.getState().prefs.quake).toBe(true);
});
