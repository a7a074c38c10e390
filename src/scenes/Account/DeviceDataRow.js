import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "~/components/ConfirmDialog";
import ListRow from "~/components/ListRow";
import { showErrorToast } from "~/network/errorMessages";
import { deleteDeviceData } from "~/notifications/device";
import { useCurrentUser } from "~/stores/session";
import { showToast } from "~/stores/toast";

/** A guest's way to have their data deleted. A member deletes their account instead. */
export default function DeviceDataRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteDeviceData,
    onSuccess: () => showToast(t("notifications.deviceData.done")),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  if (user) {
    return null;
  }

  return (
    <>
      <ListRow
        testID="account-delete-device"
        hasDivider
        icon="cellphone-remove"
        tone="critical"
        title={t("notifications.deviceData.title")}
        subtitle={t("notifications.deviceData.hint")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("notifications.deviceData.confirmTitle")}
        text={t("notifications.deviceData.confirmText")}
        confirmLabel={t("notifications.deviceData.confirm")}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
