import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { requestApi } from "~/network/client";
import { getDeviceId } from "~/storage/deviceId";

export const INBOX_PATH = "/devices/{id}/notifications";

export async function fetchInboxPage(cursor) {
  return requestApi("GET", INBOX_PATH, {
    params: { path: { id: await getDeviceId() }, query: { cursor } },
  });
}

function selectEntries({ pages }) {
  return pages.flatMap((page) => page.results);
}

/** Returns the inbox query, whose `data` is the loaded entries, newest first. */
export function useInbox({ enabled = true } = {}) {
  const { language } = useTranslation().i18n;

  return useInfiniteQuery({
    queryKey: [INBOX_PATH, { language }],
    queryFn: ({ pageParam }) => fetchInboxPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: selectEntries,
    enabled,
  });
}
