import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CityList from "~/containers/CityList";
import LocationFailure from "~/containers/LocationFailure";
import Screen from "~/containers/Screen";
import useLocationRequest from "~/hooks/useLocationRequest";
import { pickCommune } from "~/stores/preferences";

export default function CityPicker() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestLocation, isLocating, failure } = useLocationRequest();

  async function handleUseLocation() {
    if ((await requestLocation()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSelect(commune) {
    pickCommune(commune);
    navigation.goBack();
  }

  return (
    <Screen testID="city-screen" title={t("city.title")}>
      <CityList
        onSelect={handleSelect}
        header={
          <>
            <Button
              testID="city-use-location"
              mode="tonal"
              icon="crosshairs-gps"
              label={t("city.useLocation")}
              isLoading={isLocating}
              onPress={handleUseLocation}
            />
            <LocationFailure failure={failure} hint={t("city.pickHint")} />
          </>
        }
      />
    </Screen>
  );
}
