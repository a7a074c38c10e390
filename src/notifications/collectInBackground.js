import { installAdapters } from "~/adapters";
import { getDefaultApiUrl } from "~/network/apiUrl";
import { setApiUrl } from "~/network/client";
import { restorePersistedStores } from "~/storage/persistedStore";
import { useInboxStore } from "~/stores/inbox";

import { showMissedAlerts } from "./display";

/** The periodic background task. The system may start it in a process that has no app mounted. */
export default async function collectInBackground(adapters) {
  if (!useInboxStore.persist.hasHydrated()) {
    installAdapters(adapters);
    setApiUrl(getDefaultApiUrl());
    await restorePersistedStores();
  }
  await showMissedAlerts();
}
