import * as SecureStore from "expo-secure-store";

import secureStore from "./secureStore";

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => secrets.set(key, value)),
    deleteItemAsync: async (key) => secrets.delete(key),
  };
});

test("reads a stored secret", async () => {
  await secureStore.setItem("token", "secret");

  expect(await secureStore.getItem("token")).toBe("secret");
});

test("removes a secret", async () => {
  await secureStore.setItem("token", "secret");

  await secureStore.removeItem("token");

  expect(await secureStore.getItem("token")).toBeNull();
});

test("keeps a secret readable on a locked phone and out of backups", async () => {
  await secureStore.setItem("token", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("token", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
