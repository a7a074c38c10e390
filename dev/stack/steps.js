const http = require("node:http");
const path = require("node:path");

const sirv = require("sirv");

const { waitForPort } = require("./network");

const WORKERS = [
  { name: "sources", queues: "sources,default", threadCount: 16 },
  { name: "earthquake-push", queues: "earthquake_push", threadCount: 2 },
  { name: "push", queues: "push", threadCount: 2 },
  { name: "assistant", queues: "assistant", threadCount: 2 },
];

function definePythonProcess(config, name, commandLine) {
  return {
    name,
    command: config.pythonPath,
    args: commandLine.trim().split(/\s+/),
    cwd: config.serverDirectory,
    env: config.serverEnvironment,
  };
}

function defineExpoProcess(config, name, commandLine, environment) {
  return {
    name,
    command: process.execPath,
    args: [require.resolve("expo/bin/cli"), ...commandLine.split(" ")],
    cwd: config.rootDirectory,
    env: { EXPO_OFFLINE: "1", ...process.env, ...environment },
  };
}

async function startServer({ runTask, startService }, config) {
  const { ports, isLive, isTest, shouldReset } = config;
  const runPython = (...args) => runTask(definePythonProcess(config, ...args));
  const startPython = (...args) =>
    startService(definePythonProcess(config, ...args));

  await runPython(
    "database",
    `manage.py prepare_database ${shouldReset ? "--reset" : ""}`,
  );

  // A phone reaches the API over the local network; the stand-in stays on loopback.
  startPython(
    "api",
    `-m uvicorn config.asgi:application --host ${isTest ? "127.0.0.1" : "0.0.0.0"}
     --port ${ports.api} --lifespan off --no-proxy-headers --no-access-log --log-level warning
     --ws-per-message-deflate false --timeout-graceful-shutdown 1 ${isTest ? "" : "--reload"}`,
  );
  startPython(
    "stand-in",
    `manage.py runserver 127.0.0.1:${ports.upstream} --noreload --skip-checks
     --settings dev.settings.upstream`,
  );
  await waitForPort(ports.upstream);
  if (!isLive) {
    await runPython("sample-data", "manage.py load_sample_data");
  }

  for (const { name, queues, threadCount } of WORKERS) {
    startPython(
      name,
      `-m celery --app config --quiet worker --hostname ${name}@%h --queues ${queues}
       --pool threads --concurrency ${threadCount}
       --without-gossip --without-mingle --without-heartbeat`,
    );
  }
  startPython("beat", "-m celery --app config --quiet beat");
  await waitForPort(ports.api);
}

async function startApp({ runTask, startService }, config) {
  const { ports } = config;

  if (config.isTest) {
    await runTask(defineExpoProcess(config, "export", "export dev/preview"));
    const exportDirectory = path.join(config.rootDirectory, "dev/preview/dist");
    http
      .createServer(sirv(exportDirectory, { single: true, dev: true }))
      .listen(ports.preview, "127.0.0.1");
  } else {
    startService(
      defineExpoProcess(
        config,
        "preview",
        `start dev/preview --web --localhost --port ${ports.preview}`,
        { BROWSER: "none", EXPO_UNSTABLE_HEADLESS: "1" },
      ),
    );
    startService({
      ...defineExpoProcess(config, "metro", `start --port ${ports.metro}`, {
        EXPO_PUBLIC_API_PORT: String(ports.api),
      }),
      ownsTerminal: true,
    });
  }

  console.log(`API:     http://localhost:${ports.api}`);
  console.log(`Preview: http://localhost:${ports.preview}`);
}

module.exports = { startApp, startServer };
