import { useConnectionStore } from "~/stores/connection";

export default function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
