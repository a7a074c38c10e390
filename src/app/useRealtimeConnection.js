import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { connectSocket, reconnectSocket } from "~/network/socket";
import { useSessionToken } from "~/stores/session";

import useCommunityEvents from "./useCommunityEvents";

/** Keeps one socket open for the current session, or for a guest. */
export default function useRealtimeConnection() {
  const token = useSessionToken();

  useEffect(() => connectSocket(token), [token]);
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && reconnectSocket()),
    [],
  );
  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && reconnectSocket()),
    [],
  );
  useCommunityEvents();
}
