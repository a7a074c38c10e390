const net = require("node:net");
const { setTimeout: sleep } = require("node:timers/promises");

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 180_000;

function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, "127.0.0.1");
    socket.once("error", () => resolve(false));
    socket.once("connect", () => {
      socket.destroy();
      resolve(true);
    });
  });
}

async function waitForPort(port) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (Date.now() > deadline) {
      throw new Error(`Port ${port} did not open in ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

module.exports = { isPortOpen, waitForPort };
