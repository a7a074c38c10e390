import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useSocketStore } from "~/network/socket";

/**
 * Emits `event` while the screen is focused: now, when `payload` changes, and after each
 * reconnection. The server keeps one subscription per event, so the focused screen's wins.
 */
export default function useSocketSubscription(event, payload) {
  const socket = useSocketStore((state) => state.socket);
  const isFocused = useIsFocused();
  const serializedPayload = JSON.stringify(payload);

  useEffect(() => {
    if (!socket || !isFocused) {
      return undefined;
    }
    const subscribe = () => socket.emit(event, JSON.parse(serializedPayload));
    if (socket.connected) {
      subscribe();
    }
    socket.on("connect", subscribe);
    return () => {
      socket.off("connect", subscribe);
    };
  }, [socket, isFocused, event, serializedPayload]);
}
