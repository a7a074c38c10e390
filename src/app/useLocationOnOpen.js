import useForegroundEffect from "~/hooks/useForegroundEffect";
import { detectCommune } from "~/location/detectCommune";
import {
  followDetectedCommune,
  usePreferencesStore,
} from "~/stores/preferences";

async function updateLocation() {
  const { commune } = await detectCommune({ shouldPrompt: false });
  const { isCommunePicked, hasCompletedOnboarding } =
    usePreferencesStore.getState();
  if (commune && hasCompletedOnboarding && !isCommunePicked) {
    followDetectedCommune(commune);
  }
}

export default function useLocationOnOpen() {
  useForegroundEffect(updateLocation);
}
