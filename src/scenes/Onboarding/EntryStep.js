import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useCommune from "~/hooks/useCommune";

import BenefitList from "./BenefitList";
import StepLayout from "./StepLayout";

export default function EntryStep({ onContinueAsGuest, onSignIn, onBack }) {
  const { t } = useTranslation();
  const { name } = useCommune();

  return (
    <StepLayout
      icon="check-bold"
      title={t("onboarding.entry.title")}
      subtitle={t("onboarding.entry.text", { name })}
      onBack={onBack}
      actions={
        <>
          <Button
            testID="onboarding-guest"
            label={t("onboarding.entry.guest")}
            onPress={onContinueAsGuest}
          />
          <Button
            testID="onboarding-sign-in"
            mode="outlined"
            icon="email-outline"
            label={t("onboarding.entry.signIn")}
            onPress={onSignIn}
          />
        </>
      }
    >
      <BenefitList
        icons={{ guest: "eye-outline", member: "account-edit-outline" }}
      />
    </StepLayout>
  );
}
