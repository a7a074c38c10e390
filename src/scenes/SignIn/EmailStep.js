import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Notice from "~/components/Notice";
import FormTextField from "~/containers/FormTextField";
import { isEmail, normalizeEmail } from "~/lib/credentials";
import { describeError } from "~/network/errorMessages";

import StepHeading from "./StepHeading";
import useSendCode from "./useSendCode";

export default function EmailStep({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    mode: "onTouched",
    defaultValues: { email: defaultEmail },
  });
  const invalidMessage = t("auth.email.invalid");

  const { mutate, isPending } = useSendCode({
    onSuccess: (_body, email) => onCodeSent(email),
    onError: (error) =>
      setError("email", {
        message: error.fields?.email ? invalidMessage : describeError(error),
      }),
  });
  const submit = handleSubmit(({ email }) => mutate(normalizeEmail(email)));

  return (
    <>
      <StepHeading icon="account-group" title={t("auth.email.title")}>
        {t("auth.email.text")}
      </StepHeading>
      <Card>
        <FormTextField
          testID="sign-in-email"
          control={control}
          name="email"
          rules={{ validate: (email) => isEmail(email) || invalidMessage }}
          label={t("auth.email.label")}
          helperText={t("auth.email.hint")}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={isPending ? undefined : submit}
        />
        <Button
          testID="sign-in-send-code"
          icon="email-fast-outline"
          label={t("auth.email.submit")}
          isLoading={isPending}
          onPress={submit}
        />
      </Card>
      <Notice icon="lock-outline" text={t("auth.email.privacy")} />
    </>
  );
}
