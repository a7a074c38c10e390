import { randomUUID } from "expo-crypto";

import { getAdapters } from "~/adapters";

import { SECURE_KEYS } from "./keys";

let deviceIdPromise = null;

async function loadDeviceId() {
  const { secureStore } = getAdapters();
  const storedId = await secureStore.getItem(SECURE_KEYS.deviceId);
  if (storedId) {
    return storedId;
  }
  const deviceId = randomUUID();
  await secureStore.setItem(SECURE_KEYS.deviceId, deviceId);
  return deviceId;
}

/** Resolves with this installation's random id. It is a credential: never show or log it. */
export function getDeviceId() {
  deviceIdPromise ??= loadDeviceId().catch((error) => {
    deviceIdPromise = null;
    throw error;
  });
  return deviceIdPromise;
}
