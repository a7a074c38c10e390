import { create } from "zustand";

export const useLocationStore = create(() => ({
  // `{ lat, lng }` of the device, or null.
  position: null,
  detectedCommuneCode: null,
}));
