import { useIsFetching, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import usePagedQuery from "~/hooks/usePagedQuery";
import {
  buildPagedOptions,
  refreshCommunity,
  refreshQueries,
  requestById,
} from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

const QUEUE_PATH = "/moderation/reports";
const DECISION_PATHS = {
  dismiss: "/moderation/reports/{id}/dismiss",
  hide: "/moderation/reports/{id}/hide",
  suspend: "/moderation/reports/{id}/suspend-author",
};

/** `decision.mutate({ report, action })` takes a key of DECISION_PATHS as `action`. */
export default function useReportQueue() {
  const { t } = useTranslation();
  const query = usePagedQuery({
    ...buildPagedOptions(QUEUE_PATH, {}, {}),
    staleTime: 0,
    // Reported content is not written to the moderator's phone.
    meta: { isPersisted: false },
  });

  const isFetching = useIsFetching({ queryKey: [QUEUE_PATH] }) > 0;

  const decision = useMutation({
    mutationFn: ({ report, action }) =>
      requestById("POST", DECISION_PATHS[action], report.id),
    onSuccess(_body, { report, action }) {
      const name = report.author?.displayName;
      showToast(t(`moderation.${action}.done`, { name }));
      refreshCommunity();
      // One decision can close other reports: the replies of a post, or all of an author's.
      return refreshQueries(QUEUE_PATH);
    },
    onError(error) {
      if (error.status !== 404) {
        return showErrorToast(error);
      }
      showToast(t("moderation.alreadyDecided"));
      return refreshQueries(QUEUE_PATH);
    },
  });

  return { query, isFetching, decision };
}
