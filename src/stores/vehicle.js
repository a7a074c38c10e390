import { STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

export const VEHICLE_GROUPS = ["catalytic", "nonCatalytic", "exempt"];

/** `vehicle` is `{ digit, group }` or null. It never leaves the phone. */
export const useVehicleStore = createPersistedStore(STORAGE_KEYS.vehicle, {
  vehicle: null,
});

export function saveVehicle(vehicle) {
  useVehicleStore.setState({ vehicle });
}

export function removeVehicle() {
  useVehicleStore.setState({ vehicle: null });
}
