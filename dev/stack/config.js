const path = require("node:path");

const { getPorts } = require("../ports");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

function computeClockOffsetSeconds(startTime) {
  if (!startTime) {
    return 0;
  }
  const startMs = Date.parse(startTime);
  if (Number.isNaN(startMs)) {
    throw new Error(
      `DEV_START_TIME=${startTime} is not a date: write it like 2026-07-14T09:30:00-04:00.`,
    );
  }
  return (startMs - Date.now()) / 1000;
}

/** The name selects the stack's database, Redis keys and files. */
function getStackName({ live, test }, environment, portOffset) {
  if (live) {
    return "live";
  }
  if (test) {
    return `e2e${portOffset}`;
  }
  return `${environment.DEV_START_TIME ? "clock" : ""}${portOffset || ""}`;
}

function buildStackConfig(flags, environment) {
  const portOffset = Number(environment.DEV_PORT_OFFSET ?? 0);
  const ports = getPorts(portOffset);
  const startTime = flags.live ? undefined : environment.DEV_START_TIME;

  return {
    isLive: Boolean(flags.live),
    isTest: Boolean(flags.test),
    // Rows from an earlier run would lie in the future of a restarted clock.
    shouldReset: Boolean(flags.test || startTime),
    ports,
    rootDirectory: ROOT_DIRECTORY,
    serverDirectory: SERVER_DIRECTORY,
    pythonPath: path.join(SERVER_DIRECTORY, ".venv/bin/python"),
    serverEnvironment: {
      ...environment,
      DJANGO_SETTINGS_MODULE: "dev.settings",
      PYTHONUNBUFFERED: "1",
      DEV_STACK_NAME: getStackName(flags, environment, portOffset),
      DEV_UPSTREAM_PORT: String(ports.upstream),
      DEV_CLOCK_OFFSET_SECONDS: String(computeClockOffsetSeconds(startTime)),
    },
  };
}

module.exports = { buildStackConfig };
