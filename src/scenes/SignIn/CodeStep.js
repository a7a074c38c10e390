import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useAnnouncement from "~/hooks/useAnnouncement";
import { CODE_LENGTH } from "~/lib/credentials";
import { requestApi } from "~/network/client";
import { describeError } from "~/network/errorMessages";

import CodeInput from "./CodeInput";
import ResendButton from "./ResendButton";
import StepHeading from "./StepHeading";

export default function CodeStep({ email, onVerified, onEditEmail }) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (body) =>
      requestApi("POST", "/auth/verify", { body }).then(onVerified),
    onError({ status }) {
      // After any other failure the code can still be right, so it stays for a retry.
      if (status === 400) {
        setCode("");
      }
    },
  });
  const errorText = error && describeError(error);
  useAnnouncement(errorText);

  function handleChange(nextCode) {
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      mutate({ email, code: nextCode });
    } else {
      reset();
    }
  }

  function handleResent() {
    setCode("");
    reset();
  }

  return (
    <>
      <StepHeading icon="email-open-outline" title={t("auth.code.title")}>
        {t("auth.code.text")}
        {"\n"}
        <Text variant="rowTitle" maxFontSizeMultiplier={1.3}>
          {email}
        </Text>
      </StepHeading>
      <Card>
        <CodeInput
          code={code}
          hasError={error?.status === 400}
          onChange={handleChange}
        />
        <Text
          testID={error ? "sign-in-code-error" : undefined}
          variant="caption"
          color={error ? "error" : "secondaryText"}
        >
          {errorText ?? t("auth.code.hint")}
        </Text>
        {code.length === CODE_LENGTH && (
          <Button
            testID="sign-in-verify"
            label={t(error ? "common.retry" : "auth.code.verifying")}
            isLoading={!error}
            onPress={() => mutate({ email, code })}
          />
        )}
        <ResendButton email={email} onResent={handleResent} />
      </Card>
      <Button
        testID="sign-in-edit-email"
        mode="text"
        label={t("auth.code.editEmail")}
        onPress={onEditEmail}
      />
    </>
  );
}
