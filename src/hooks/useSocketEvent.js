import { useEffect, useEffectEvent } from "react";

import { useSocketStore } from "~/network/socket";

/** Calls `handler` for each `event` of the socket. The event `connect` includes reconnections. */
export default function useSocketEvent(event, handler) {
  const socket = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket?.on(event, listener);
    return () => {
      socket?.off(event, listener);
    };
  }, [socket, event]);
}
