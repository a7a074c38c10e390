import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import useIsOnline from "~/hooks/useIsOnline";
import { updateAccount } from "~/network/account";
import { addMiddleware, requestApi } from "~/network/client";
import { syncCacheOwner } from "~/network/memberCache";
import { sessionMiddleware } from "~/network/sessionMiddleware";
import { updateCurrentUser, useCurrentUser } from "~/stores/session";

// On import, so that it precedes the first request of any screen.
addMiddleware(sessionMiddleware);

/** Keeps the stored member, their language on the server and the query cache in agreement. */
export default function useSessionSync() {
  const user = useCurrentUser();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const isCacheRestoring = useIsRestoring();
  const hasOutdatedLocale = user !== null && user.locale !== language;

  const { data: account } = useQuery({
    queryKey: ["/me", user?.id],
    queryFn: () => requestApi("GET", "/me"),
    enabled: user !== null,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (account) {
      updateCurrentUser(account);
    }
  }, [account]);

  // A phone restored from a backup has the member's cache but not their token.
  useEffect(() => {
    if (!isCacheRestoring) {
      syncCacheOwner();
    }
  }, [isCacheRestoring]);

  useEffect(() => {
    if (hasOutdatedLocale && isOnline) {
      // After a failure, the next reconnection or launch sends it again.
      updateAccount({ locale: language }).catch(() => {});
    }
  }, [hasOutdatedLocale, isOnline, language]);
}
