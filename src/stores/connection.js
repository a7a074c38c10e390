import { create } from "zustand";

/** `isOnline` is false from a lost network or a failed request until the API responds again. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function setOnline(isOnline) {
  useConnectionStore.setState({ isOnline });
}
