import { useState } from "react";

import { detectCommune } from "~/location/detectCommune";
import { followDetectedCommune } from "~/stores/preferences";

/** "Use my location": `requestLocation` resolves with whether it set the user's city. */
export default function useLocationRequest() {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  async function requestLocation() {
    setIsLocating(true);
    const result = await detectCommune({ shouldPrompt: true });
    setIsLocating(false);
    setFailure(result.failure ?? null);
    if (result.commune) {
      followDetectedCommune(result.commune);
    }
    return Boolean(result.commune);
  }

  return { requestLocation, isLocating, failure };
}
