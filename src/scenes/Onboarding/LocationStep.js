import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

import BenefitList from "./BenefitList";
import StepLayout from "./StepLayout";

export default function LocationStep({
  isLocating,
  onAllow,
  onPickCity,
  onBack,
}) {
  const { t } = useTranslation();

  return (
    <StepLayout
      icon="map-marker-radius"
      title={t("onboarding.location.title")}
      subtitle={t("onboarding.location.text")}
      onBack={onBack}
      actions={
        <>
          <Button
            testID="onboarding-allow-location"
            icon="crosshairs-gps"
            label={t("city.useLocation")}
            isLoading={isLocating}
            onPress={onAllow}
          />
          <Button
            testID="onboarding-pick-city"
            mode="outlined"
            label={t("onboarding.location.pickCity")}
            onPress={onPickCity}
          />
        </>
      }
    >
      <BenefitList
        icons={{
          weather: "weather-partly-cloudy",
          distance: "map-marker-distance",
          privacy: "shield-check-outline",
        }}
      />
    </StepLayout>
  );
}
