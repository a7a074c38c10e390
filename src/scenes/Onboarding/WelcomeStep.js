import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import LanguageSelector from "~/containers/LanguageSelector";

import BenefitList from "./BenefitList";
import StepLayout from "./StepLayout";

export default function WelcomeStep({ onContinue }) {
  const { t } = useTranslation();

  return (
    <StepLayout
      title="Altiro"
      subtitle={t("onboarding.tagline")}
      actions={
        <Button
          testID="onboarding-continue"
          label={t("common.continue")}
          onPress={onContinue}
        />
      }
    >
      <LanguageSelector />
      <Notice tone="neutral" text={t("common.disclaimer")} />
      <BenefitList
        icons={{
          alerts: "pulse",
          services: "medical-bag",
          community: "account-group",
        }}
      />
    </StepLayout>
  );
}
