import * as Linking from "expo-linking";
import { Share } from "react-native";

import i18n from "~/i18n";
import { useToastStore } from "~/stores/toast";

import system from "./native/system";
import { openSettings, openUrl, shareText } from "./systemActions";
import { installAdapters } from ".";

jest.mock("expo-linking", () => ({
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

beforeEach(() => installAdapters({ system }));

test("hands a URL to the system", async () => {
  await openUrl("tel:131");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:131");
});

test("says so when no app can open a URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"));

  await openUrl("tel:131");

  expect(useToastStore.getState().message).toBe(i18n.t("errors.no_app"));
});

test("opens the app's page in the system settings", async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("shares text as the message, which both platforms read", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await shareText("Sismo 5,4");

  expect(share).toHaveBeenCalledWith({ message: "Sismo 5,4" });
});
