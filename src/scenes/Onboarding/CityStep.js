import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CityList from "~/containers/CityList";
import LocationFailure from "~/containers/LocationFailure";
import Screen from "~/containers/Screen";

export default function CityStep({ locationFailure, onSelect, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t("city.title")} onBack={onBack}>
      <CityList
        header={
          <LocationFailure
            failure={locationFailure}
            hint={t("city.pickHint")}
          />
        }
        failureAction={
          <Button
            mode="text"
            label={t("safety.title")}
            onPress={() => navigation.navigate("Safety")}
          />
        }
        onSelect={onSelect}
      />
    </Screen>
  );
}
