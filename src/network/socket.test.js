import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { queryClient } from "./queryClient";
import { connectSocket } from "./socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

const FEED_KEY = ["/posts", { commune: "13120" }];
let socket;

beforeEach(() => {
  socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    off: () => socket.removeAllListeners(),
  });
  io.mockReturnValue(socket);
});

afterEach(() => jest.useRealTimers());

function getHandshake() {
  return new Promise(io.mock.lastCall[1].auth);
}

test("sends the device id and the token in a member's handshake", async () => {
  connectSocket("session-token");

  expect(await getHandshake()).toEqual({
    deviceId: expect.any(String),
    token: "session-token",
  });
});

test("sends no token in a guest's handshake", async () => {
  connectSocket(null);

  expect(Object.keys(await getHandshake())).toEqual(["deviceId"]);
});

test("refetches the feed after a reconnection only", () => {
  queryClient.setQueryData(FEED_KEY, { pages: [] });
  connectSocket(null);
  socket.emit("connect");
  expect(queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(false);

  socket.emit("disconnect");
  socket.emit("connect");

  expect(queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(true);
});

test("reconnects after the server drops the socket", () => {
  jest.useFakeTimers();
  connectSocket("session-token");

  socket.active = false;
  socket.emit("disconnect");
  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test("does not reconnect a socket that was replaced", () => {
  jest.useFakeTimers();
  const disconnectSocket = connectSocket("session-token");
  socket.active = false;
  socket.emit("disconnect");

  disconnectSocket();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
