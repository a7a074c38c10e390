import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "~/components/ConfirmDialog";
import ListRow from "~/components/ListRow";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

/** A row that runs `mutation` after a confirmation. Its text is under `textKey`. */
export default function ConfirmedActionRow({ textKey, mutation, ...rowProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    ...mutation,
    onSuccess: () => showToast(t(`${textKey}.done`)),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        title={t(`${textKey}.action`)}
        onPress={() => setIsConfirming(true)}
        {...rowProps}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`${textKey}.title`)}
        text={t(`${textKey}.text`)}
        confirmLabel={t(`${textKey}.action`)}
        isDestructive={rowProps.tone === "critical"}
        isLoading={isPending}
        onConfirm={() => mutate()}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
