import { useTranslation } from "react-i18next";

import { deleteDeviceData } from "~/notifications/device";

import ConfirmedActionRow from "./ConfirmedActionRow";

/** A guest's way to have their data deleted. A member deletes their account instead. */
export default function DeviceDataRow() {
  const { t } = useTranslation();

  return (
    <ConfirmedActionRow
      testID="account-delete-device"
      hasDivider
      icon="cellphone-remove"
      tone="critical"
      subtitle={t("notifications.deviceData.hint")}
      textKey="notifications.deviceData"
      mutation={{ mutationFn: deleteDeviceData }}
    />
  );
}
