import { usePreferencesStore } from "~/stores/preferences";

/**
 * Returns the user's city. It is null only during onboarding.
 *
 * @returns {import("~/network/schema").components["schemas"]["Commune"]}
 */
export default function useCommune() {
  return usePreferencesStore((state) => state.commune);
}
