import { io } from "socket.io-client";
import { create } from "zustand";

import { getDeviceId } from "~/storage/deviceId";

import { getApiUrl } from "./client";

const MAX_BACKOFF_MS = 30_000;

/** Holds the current socket. Each session token gets its own. */
export const useSocketStore = create(() => ({ socket: null }));

/** Connects as a member with `token`, or as a guest. Returns the function that disconnects. */
export function connectSocket(token) {
  let retryTimer;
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

  // The library retries after a network failure, but not after the server refuses or drops it.
  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), MAX_BACKOFF_MS);
    }
  }
  socket.on("connect_error", scheduleRetry);
  socket.on("disconnect", scheduleRetry);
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
