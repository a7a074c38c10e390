const { existsSync } = require("node:fs");

const { isPortOpen } = require("./network");

/** PostgreSQL and Redis are checked by `manage.py prepare_database`. */
async function checkPrerequisites({ pythonPath, ports }) {
  if (!existsSync(pythonPath)) {
    throw new Error(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  for (const port of Object.values(ports)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port} is in use: stop that program, or set DEV_PORT_OFFSET=10.`,
      );
    }
  }
}

module.exports = { checkPrerequisites };
