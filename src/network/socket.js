import { io } from "socket.io-client";
import { create } from "zustand";

import { getDeviceId } from "~/storage/deviceId";

import { getApiUrl } from "./client";
import { refreshCommunity } from "./community";
import { queryClient } from "./queryClient";

const MAX_BACKOFF_MS = 30_000;

/** Holds the current socket. Each session token gets its own. */
export const useSocketStore = create(() => ({ socket: null }));

/** Connects as a member with `token`, or as a guest. Returns the function that disconnects. */
export function connectSocket(token) {
  let retryTimer;
  let hasMissedEvents = false;
  const socket = io(getApiUrl(), {
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_BACKOFF_MS,
    auth: (sendHandshake) =>
      getDeviceId().then(
        (deviceId) => sendHandshake({ deviceId, ...(token && { token }) }),
        () => socket.disconnect(),
      ),
  });

  function handleInterruption() {
    hasMissedEvents = true;
    clearTimeout(retryTimer);
    // The library retries after a network failure, but not after the server refuses or drops it.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), MAX_BACKOFF_MS);
      // If the session was revoked, this request's 401 ends it.
      queryClient.invalidateQueries({ queryKey: ["/me"] });
    }
  }

  socket.on("connect_error", handleInterruption);
  socket.on("disconnect", handleInterruption);
  // The server does not replay events.
  socket.on("connect", () => hasMissedEvents && refreshCommunity());
  useSocketStore.setState({ socket });

  return function disconnectSocket() {
    clearTimeout(retryTimer);
    socket.off().disconnect();
    useSocketStore.setState({ socket: null });
  };
}

/** Skips the rest of the backoff, for when the app or the network returns. */
export function reconnectSocket() {
  const { socket } = useSocketStore.getState();
  if (socket?.disconnected) {
    // `connect` alone does nothing while a backoff timer is pending.
    socket.disconnect().connect();
  }
}
