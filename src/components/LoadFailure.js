import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "~/network/errorMessages";

import EmptyMessage from "./EmptyMessage";

/** Without `error`, the request succeeded but the source has never delivered data. */
export default function LoadFailure({ error, onRetry, children }) {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry() {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  return (
    <EmptyMessage
      testID="load-failure"
      icon={error ? "cloud-off-outline" : "timer-sand"}
      title={t(error ? "common.loadFailed" : "common.sourceUnavailable")}
      text={error ? describeError(error) : t("common.noData")}
      action={{
        label: t("common.retry"),
        icon: "refresh",
        isLoading: isRetrying,
        onPress: handleRetry,
      }}
    >
      {children}
    </EmptyMessage>
  );
}
