import i18n from "~/i18n";
import { navigationRef } from "~/navigation/navigationRef";
import { expireSession, getSessionToken } from "~/stores/session";
import { showToast } from "~/stores/toast";

import { ACCOUNT_DELETION_KEY, formatAuthorization } from "./account";
import { syncCacheOwner } from "./memberCache";
import { queryClient } from "./queryClient";

function hasCurrentToken(request) {
  const header = request.headers.get("Authorization");
  return header === formatAuthorization(getSessionToken());
}

// A deletion revokes the token before its own response arrives.
function isRevokedByDeletion(request) {
  return (
    request.method !== "DELETE" &&
    queryClient.isMutating({ mutationKey: ACCOUNT_DELETION_KEY }) > 0
  );
}

function handleExpiredSession() {
  const tokenRemoval = expireSession();
  syncCacheOwner();
  showToast(i18n.t("errors.session_expired"));
  if (navigationRef.isReady()) {
    navigationRef.navigate("SignIn");
  }
  return tokenRemoval;
}

/** Sends the session token, and opens SignIn when the server refuses it. */
export const sessionMiddleware = {
  onRequest({ request }) {
    const token = getSessionToken();
    if (token && !request.headers.has("Authorization")) {
      request.headers.set("Authorization", formatAuthorization(token));
    }
  },

  async onResponse({ request, response }) {
    if (
      response.status === 401 &&
      hasCurrentToken(request) &&
      !isRevokedByDeletion(request)
    ) {
      await handleExpiredSession();
    }
  },
};
