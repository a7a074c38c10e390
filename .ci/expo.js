const { execFileSync } = require("node:child_process");
const path = require("node:path");

/** Runs the Expo CLI in the project's root and returns its output. */
function runExpo(args, environment) {
  return execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args],
    {
      cwd: path.resolve(__dirname, ".."),
      env: { ...process.env, EXPO_OFFLINE: "1", ...environment },
      encoding: "utf8",
      maxBuffer: 50_000_000,
    },
  );
}

module.exports = { runExpo };
