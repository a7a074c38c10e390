import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

import useSendCode from "./useSendCode";

// A new code replaces the previous one, which is probably still on its way.
const COOLDOWN_SECONDS = 30;

export default function ResendButton({ email, onResent }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = COOLDOWN_SECONDS - Math.floor((now - sentAt) / 1000);
  const isCoolingDown = remainingSeconds > 0;

  // It reads the clock because timers stop while the user is in their mail app.
  useEffect(() => {
    if (isCoolingDown) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isCoolingDown]);

  const { mutate, isPending } = useSendCode({
    onSuccess() {
      const instant = Date.now();
      setSentAt(instant);
      setNow(instant);
      showToast(t("auth.code.resent"));
      onResent();
    },
    onError: showErrorToast,
  });

  return (
    <Button
      testID="sign-in-resend"
      mode="outlined"
      icon="refresh"
      label={t(isCoolingDown ? "auth.code.resendIn" : "auth.code.resend", {
        seconds: remainingSeconds,
      })}
      disabled={isCoolingDown}
      isLoading={isPending}
      onPress={() => mutate(email)}
    />
  );
}
