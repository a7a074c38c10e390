import { requestApi } from "~/network/client";
import { useLocationStore } from "~/stores/location";

import { readPosition } from "./readPosition";

/**
 * Reads the position into the location store. Resolves with `{ commune }`, or with `{ failure }`:
 * one of `readPosition`, outsideChile or offline. `city.failures` translates them.
 */
export async function detectCommune({ shouldPrompt }) {
  const { position = null, failure } = await readPosition({ shouldPrompt });
  useLocationStore.setState({ position });
  if (failure) {
    return { failure };
  }

  // Three decimals, about 100 m, are enough to tell communes apart.
  const query = { lat: position.lat.toFixed(3), lng: position.lng.toFixed(3) };
  try {
    const commune = await requestApi("GET", "/communes/nearest", {
      params: { query },
    });
    useLocationStore.setState({ detectedCommuneCode: commune.code });
    return { commune };
  } catch (error) {
    useLocationStore.setState({ detectedCommuneCode: null });
    return {
      failure: error.code === "outside_chile" ? "outsideChile" : "offline",
    };
  }
}
