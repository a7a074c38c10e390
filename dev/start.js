// Starts the development stack. `--live` uses the real providers; `--test` serves the
// exported preview from empty data, for the end-to-end tests.
const { parseArgs } = require("node:util");

const { buildStackConfig } = require("./stack/config");
const { checkPrerequisites } = require("./stack/prerequisites");
const { createSupervisor } = require("./stack/supervisor");
const { startApp, startServer } = require("./stack/steps");

async function startStack(supervisor) {
  const { values: flags } = parseArgs({
    options: { live: { type: "boolean" }, test: { type: "boolean" } },
  });
  const config = buildStackConfig(flags, process.env);

  await checkPrerequisites(config);
  await startServer(supervisor, config);
  await startApp(supervisor, config);
}

const supervisor = createSupervisor();

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => supervisor.stopAll(0));
}

startStack(supervisor).catch((error) => supervisor.stopAll(1, error.message));
