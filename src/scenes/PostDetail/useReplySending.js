import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { normalizeText } from "~/lib/posts";
import { appendReply, refreshQueries, requestById } from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import {
  clearReplyDraft,
  getReplyDraft,
  updateReplyDraft,
} from "~/stores/drafts";

/** Returns the mutation that sends a reply draft. */
export default function useReplySending(onSent) {
  return useMutation({
    mutationFn: ({ id, postId, text }) =>
      requestById("POST", "/posts/{id}/replies", postId, {
        id,
        text: normalizeText(text),
      }),
    onSuccess(reply, { postId }) {
      // Text edited since the attempt that the server stored stays as a new draft.
      const draft = getReplyDraft(postId);
      if (draft && normalizeText(draft.text) !== reply.text) {
        updateReplyDraft(postId, { id: randomUUID() });
      } else {
        clearReplyDraft(postId);
      }
      appendReply(reply);
      refreshQueries("/posts/{id}", { id: postId });
      notificationAsync(NotificationFeedbackType.Success);
      onSent();
    },
    onError(error, { postId }) {
      if (error.code === "id_conflict") {
        updateReplyDraft(postId, { id: randomUUID() });
      }
      showErrorToast(error);
    },
  });
}
