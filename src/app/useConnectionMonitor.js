import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import useIsOnline from "~/hooks/useIsOnline";
import { requestApi } from "~/network/client";
import { setOnline } from "~/stores/connection";

const PROBE_INTERVAL_MS = 5000;

// Reachability is measured against the API, not against NetInfo's third-party default.
NetInfo.configure({ reachabilityShouldRun: () => false });

function probeApi() {
  // `requestApi` records the outcome in the connection store.
  requestApi("GET", "/health/live").catch(() => {});
}

/** Keeps the connection store current, and refetches on reconnection and on return to the app. */
export default function useConnectionMonitor() {
  const isOnline = useIsOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          setOnline(false);
        }
      }),
    [],
  );

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (!isOnline) {
      const timer = setInterval(probeApi, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}
