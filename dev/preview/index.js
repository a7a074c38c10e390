import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";

import App from "~/app";

import { getPorts } from "../ports";

import adapters from "./adapters";
import emulateFontScale from "./emulateFontScale";
import SampleDataLabel from "./SampleDataLabel";
import shiftClock from "./shiftClock";

const ports = getPorts(Number(location.port) - getPorts().preview);
const apiUrl = `http://${location.hostname}:${ports.api}`;

/** Reads the stack's clock, or its last known value while the API is unreachable. */
async function loadConfig() {
  try {
    const response = await fetch(`${apiUrl}/dev/preview-config`);
    const { now, usesSampleData } = await response.json();
    const clockOffsetMs = Date.parse(now) - Date.now();
    localStorage.previewConfig = JSON.stringify({
      clockOffsetMs,
      usesSampleData,
    });
  } catch (error) {
    console.info(
      "The API is unreachable; reusing the last preview config.",
      error,
    );
  }
  const config = JSON.parse(localStorage.previewConfig ?? "{}");
  shiftClock(config.clockOffsetMs ?? 0);
  return config;
}

if (localStorage.fontScale) {
  emulateFontScale(Number(localStorage.fontScale));
}

const configPromise = loadConfig();

registerRootComponent(function PreviewApp() {
  const [config, setConfig] = useState(null);

  useEffect(() => {
    configPromise.then(setConfig);
  }, []);

  return (
    config && (
      <>
        <App adapters={adapters} apiUrl={apiUrl} />
        {config.usesSampleData && <SampleDataLabel />}
      </>
    )
  );
});
