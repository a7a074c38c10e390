const { spawn } = require("node:child_process");
const { createInterface } = require("node:readline");

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Owns the stack's processes: when one service exits, all stop. */
function createSupervisor() {
  const exitPromises = new Map();
  let isStopping = false;

  /** Resolves with the exit code. */
  function spawnProcess({ name, command, args, ownsTerminal, ...options }) {
    if (isStopping) {
      throw new Error(`Not starting ${name}: the stack is stopping.`);
    }
    const stdio = ownsTerminal ? "inherit" : ["ignore", "pipe", "pipe"];
    const child = spawn(command, args, { ...options, stdio });
    for (const input of ownsTerminal ? [] : [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) =>
        console.log(`[${name}] ${line}`),
      );
    }
    const exitPromise = new Promise((resolve) => child.once("exit", resolve));
    exitPromises.set(child, exitPromise);
    return exitPromise;
  }

  async function runTask(definition) {
    const exitCode = await spawnProcess(definition);
    if (exitCode !== 0) {
      throw new Error(`${definition.name} failed with exit code ${exitCode}.`);
    }
  }

  function startService(definition) {
    spawnProcess(definition).then((exitCode) =>
      stopAll(exitCode ?? 1, `${definition.name} exited; stopping the stack.`),
    );
  }

  function signalAll(signal) {
    for (const child of exitPromises.keys()) {
      child.kill(signal);
    }
  }

  async function stopAll(exitCode, message) {
    if (isStopping) {
      return;
    }
    isStopping = true;
    if (message) {
      console.error(message);
    }
    signalAll("SIGTERM");
    setTimeout(() => signalAll("SIGKILL"), SHUTDOWN_TIMEOUT_MS);
    await Promise.all(exitPromises.values());
    process.exit(exitCode);
  }

  return { runTask, startService, stopAll };
}

module.exports = { createSupervisor };
