import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "~/components/ConfirmDialog";
import {
  refreshQueries,
  removePost,
  removeReply,
  requestById,
} from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

/** A 404 counts as success: an earlier attempt whose response was lost has deleted it. */
async function deleteContent(path, id) {
  try {
    await requestById("DELETE", path, id);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
  }
}

export default function DeleteDialog({ post, reply, onClose, onPostDeleted }) {
  const { t } = useTranslation();
  const textKey = `community.remove.${reply ? "reply" : "post"}`;
  const deletion = useMutation({
    mutationFn: () =>
      reply
        ? deleteContent("/replies/{id}", reply.id)
        : deleteContent("/posts/{id}", post.id),
    onSuccess() {
      if (reply) {
        removeReply(post.id, reply.id);
        refreshQueries("/posts/{id}", { id: post.id });
      } else {
        onPostDeleted?.();
        removePost(post.id);
      }
      showToast(t(`${textKey}.done`));
    },
    onError: showErrorToast,
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      isVisible
      title={t(`${textKey}.title`)}
      text={t(`${textKey}.text`)}
      confirmLabel={t("community.remove.action")}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onDismiss={onClose}
    />
  );
}
