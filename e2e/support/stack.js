const { getPorts } = require("../../dev/ports");

const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 100);
const ports = getPorts(PORT_OFFSET);

// A Tuesday in the season of the driving restriction.
const START_TIME = process.env.E2E_START_TIME ?? "2026-07-14T09:30:00-04:00";
const API_URL = `http://127.0.0.1:${ports.api}`;
const PREVIEW_URL = `http://127.0.0.1:${ports.preview}`;

/** Calls a control route of the stand-in and returns its JSON body. */
async function callControl(method, route, body) {
  const response = await fetch(
    `http://127.0.0.1:${ports.upstream}/control/${route}`,
    {
      method,
      headers: { "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${method} control/${route} returned ${response.status}`);
  }
  return response.json();
}

function refreshSource(sourceName) {
  return callControl("POST", `sources/${sourceName}/refresh`);
}

module.exports = {
  API_URL,
  PORT_OFFSET,
  PREVIEW_URL,
  START_TIME,
  callControl,
  refreshSource,
};
