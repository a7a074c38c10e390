import { STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

const MAX_EVENT_KEY_COUNT = 200;

export const useInboxStore = createPersistedStore(STORAGE_KEYS.inbox, {
  // The creation time of the newest entry that the user has seen, by the server's clock.
  lastReadAtMs: 0,
  openedEventKeys: [],
  shownEventKeys: [],
});

function appendEventKey(eventKeys, eventKey) {
  return [...eventKeys, eventKey].slice(-MAX_EVENT_KEY_COUNT);
}

export function isEntryUnread(entry, { lastReadAtMs, openedEventKeys }) {
  return (
    Date.parse(entry.createdAt) > lastReadAtMs &&
    !openedEventKeys.includes(entry.eventKey)
  );
}

export function markInboxRead(newestCreatedAt) {
  useInboxStore.setState(({ lastReadAtMs }) => ({
    lastReadAtMs: Math.max(lastReadAtMs, Date.parse(newestCreatedAt)),
  }));
}

export function markEventOpened(eventKey) {
  useInboxStore.setState(({ openedEventKeys }) => ({
    openedEventKeys: appendEventKey(openedEventKeys, eventKey),
  }));
}

/** Returns true the first time it is called with `eventKey`, also across restarts. */
export function claimEventKey(eventKey) {
  const { shownEventKeys } = useInboxStore.getState();
  if (shownEventKeys.includes(eventKey)) {
    return false;
  }
  useInboxStore.setState({
    shownEventKeys: appendEventKey(shownEventKeys, eventKey),
  });
  return true;
}
