import { act } from "@testing-library/react-native";
import { io } from "socket.io-client";

import { useSocketStore } from "~/network/socket";

/** Returns the store's socket, after installing one that never connects and records `emit`. */
export function getFakeSocket() {
  if (!useSocketStore.getState().socket) {
    const socket = io("https://api.test", {
      autoConnect: false,
      forceNew: true,
    });
    Object.assign(socket, { connected: true, emit: jest.fn() });
    act(() => useSocketStore.setState({ socket }));
  }
  return useSocketStore.getState().socket;
}

/** Delivers `event` to the listeners, as if the server had sent it. */
export function emitServerEvent(event, payload) {
  const listeners = getFakeSocket().listeners(event);
  act(() => listeners.forEach((listener) => listener(payload)));
}
