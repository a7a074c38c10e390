import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import useBackHandler from "~/hooks/useBackHandler";
import useLocationRequest from "~/hooks/useLocationRequest";
import { completeOnboarding, pickCommune } from "~/stores/preferences";

import CityStep from "./CityStep";
import EntryStep from "./EntryStep";
import LocationStep from "./LocationStep";
import WelcomeStep from "./WelcomeStep";

const PREVIOUS_STEPS = {
  location: "welcome",
  city: "location",
  entry: "location",
};

export default function Onboarding() {
  const navigation = useNavigation();
  const [step, setStep] = useState("welcome");
  const { requestLocation, isLocating, failure } = useLocationRequest();

  const goBack = () => setStep(PREVIOUS_STEPS[step]);
  useBackHandler(step in PREVIOUS_STEPS ? goBack : null);

  async function handleAllowLocation() {
    setStep((await requestLocation()) ? "entry" : "city");
  }

  function handleSelectCity(commune) {
    pickCommune(commune);
    setStep("entry");
  }

  function finishOnboarding(routeNames) {
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
    completeOnboarding();
  }

  switch (step) {
    case "welcome":
      return <WelcomeStep onContinue={() => setStep("location")} />;
    case "location":
      return (
        <LocationStep
          isLocating={isLocating}
          onAllow={handleAllowLocation}
          onPickCity={() => setStep("city")}
          onBack={goBack}
        />
      );
    case "city":
      return (
        <CityStep
          locationFailure={failure}
          onSelect={handleSelectCity}
          onBack={goBack}
        />
      );
    default:
      return (
        <EntryStep
          onContinueAsGuest={() => finishOnboarding(["Main"])}
          onSignIn={() => finishOnboarding(["Main", "SignIn"])}
          onBack={goBack}
        />
      );
  }
}
