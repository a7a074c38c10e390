import { STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

export const usePreferencesStore = createPersistedStore(
  STORAGE_KEYS.preferences,
  {
    // null follows the device's language.
    language: null,
    commune: null,
    // A city that the user picked is not replaced by the detected one.
    isCommunePicked: false,
    hasCompletedOnboarding: false,
  },
);

export function setLanguage(language) {
  usePreferencesStore.setState({ language });
}

export function pickCommune(commune) {
  usePreferencesStore.setState({ commune, isCommunePicked: true });
}

export function followDetectedCommune(commune) {
  usePreferencesStore.setState({ commune, isCommunePicked: false });
}

export function completeOnboarding() {
  usePreferencesStore.setState({ hasCompletedOnboarding: true });
}
