import { useEffect } from "react";

import useForegroundEffect from "~/hooks/useForegroundEffect";
import { updateClock } from "~/stores/clock";

const TICK_INTERVAL_MS = 15_000;

export default function useClock() {
  useForegroundEffect(updateClock);

  useEffect(() => {
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
