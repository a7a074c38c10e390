import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import useDateFormat from "~/hooks/useDateFormat";
import { describePagedResult } from "~/hooks/usePagedQuery";
import { useInbox } from "~/notifications/inbox";
import { isEntryUnread, markInboxRead, useInboxStore } from "~/stores/inbox";

/** Returns the inbox as a paged query of EntryRow's props, and marks it as read. */
export default function useInboxRows() {
  const inbox = useInbox();
  const { getLocalDate } = useDateFormat();
  const isFocused = useIsFocused();
  const openedEventKeys = useInboxStore((state) => state.openedEventKeys);
  // Opening the inbox clears the bell, but new entries stay highlighted during this visit.
  const [lastReadAtMs] = useState(() => useInboxStore.getState().lastReadAtMs);
  const newestCreatedAt = inbox.data?.[0]?.createdAt;

  useEffect(() => {
    if (isFocused && newestCreatedAt) {
      markInboxRead(newestCreatedAt);
    }
  }, [isFocused, newestCreatedAt]);

  const dates = inbox.data?.map((entry) => getLocalDate(entry.createdAt));
  const rows = inbox.data?.map((entry, index) => ({
    entry,
    date: dates[index],
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
    isUnread: isEntryUnread(entry, { lastReadAtMs, openedEventKeys }),
  }));

  return describePagedResult(inbox, rows);
}
