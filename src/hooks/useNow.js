import { useClockStore } from "~/stores/clock";

/** Returns the time in epoch milliseconds. It advances every 15 s and when the app returns. */
export default function useNow() {
  return useClockStore((state) => state.now);
}
