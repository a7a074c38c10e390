import { screen, userEvent } from "@testing-library/react-native";

import { installFakeNotifications } from "~/testing/notifications";
import { renderWithProviders } from "~/testing/render";

import NotificationInvite from "./NotificationInvite";

test("asks for the permission when the user accepts", async () => {
  const notifications = installFakeNotifications({ permission: "denied" });
  renderWithProviders(<NotificationInvite />);

  await userEvent.press(screen.getByText("Activar avisos"));

  expect(notifications.permission).toBe("granted");
});

test("disappears when the user refuses the system prompt", async () => {
  const notifications = installFakeNotifications({ permission: "denied" });
  notifications.promptAnswer = "denied";
  renderWithProviders(<NotificationInvite />);

  await userEvent.press(screen.getByText("Activar avisos"));

  expect(screen.queryByTestId("notification-invite")).toBeNull();
});

test("disappears when dismissed", async () => {
  installFakeNotifications({ permission: "denied" });
  renderWithProviders(<NotificationInvite />);

  await userEvent.press(screen.getByText("Ahora no"));

  expect(screen.queryByTestId("notification-invite")).toBeNull();
});

test.each(["granted", "blocked"])("is absent when %s", (permission) => {
  installFakeNotifications({ permission });

  renderWithProviders(<NotificationInvite />);

  expect(screen.queryByTestId("notification-invite")).toBeNull();
});
