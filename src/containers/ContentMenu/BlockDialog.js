import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "~/components/ConfirmDialog";
import {
  refreshCommunity,
  removeAuthorContent,
  requestById,
} from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

export default function BlockDialog({ user, onClose, onBlocked }) {
  const { t } = useTranslation();
  const name = user.displayName;
  const block = useMutation({
    mutationFn: () => requestById("POST", "/blocks/{id}", user.id),
    onSuccess() {
      onBlocked?.();
      removeAuthorContent(user.id);
      refreshCommunity();
      showToast(t("community.block.done", { name }));
    },
    onError: showErrorToast,
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      isVisible
      title={t("community.block.title", { name })}
      text={t("community.block.text")}
      confirmLabel={t("community.block.action")}
      isLoading={block.isPending}
      onConfirm={() => block.mutate()}
      onDismiss={onClose}
    />
  );
}
