import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import DisplayNameField, {
  showProfileError,
} from "~/containers/DisplayNameField";
import { formatAuthorization } from "~/network/account";
import { requestApi } from "~/network/client";

import RulesCard from "./RulesCard";
import StepHeading from "./StepHeading";

export default function ProfileStep({ token, onSaved }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    mode: "onTouched",
    defaultValues: { displayName: "", hasAcceptedRules: false },
  });

  const { mutate, isPending } = useMutation({
    async mutationFn(body) {
      const headers = { Authorization: formatAuthorization(token) };
      const user = await requestApi("PATCH", "/me", { body, headers });
      await onSaved({ token, user });
    },
    onError: (error) => showProfileError(error, setError),
  });

  return (
    <>
      <StepHeading icon="hand-wave" title={t("auth.profile.title")}>
        {t("auth.profile.text")}
      </StepHeading>
      <Card>
        <DisplayNameField control={control} />
      </Card>
      <RulesCard control={control} />
      <Button
        testID="sign-in-finish"
        label={t("auth.profile.submit")}
        isLoading={isPending}
        onPress={handleSubmit((values) => mutate(values))}
      />
    </>
  );
}
