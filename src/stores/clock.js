import { create } from "zustand";

export const useClockStore = create(() => ({ now: Date.now() }));

export function updateClock() {
  useClockStore.setState({ now: Date.now() });
}
