import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import LocationFailure from "~/containers/LocationFailure";
import useCommune from "~/hooks/useCommune";
import useLocationRequest from "~/hooks/useLocationRequest";

/** Without a position: says which communes are listed, and offers to use the location. */
export default function ScopeNotice({ pharmacies }) {
  const { t } = useTranslation();
  const { code, name } = useCommune();
  const { requestLocation, isLocating, failure } = useLocationRequest();
  const localCount = pharmacies.filter(
    ({ commune }) => commune === code,
  ).length;
  const isLocal = localCount === pharmacies.length;
  const neighbourScope = localCount === 0 ? "noneOnDuty" : "noneOpen";

  return (
    <>
      <Notice
        testID="pharmacies-scope"
        icon="map-marker-outline"
        tone={isLocal ? "info" : "warning"}
        text={t(`pharmacies.scope.${isLocal ? "local" : neighbourScope}`, {
          name,
        })}
      >
        <Button
          testID="pharmacies-use-location"
          isCompact
          mode="outlined"
          icon="crosshairs-gps"
          label={t("city.useLocation")}
          isLoading={isLocating}
          onPress={requestLocation}
        />
      </Notice>
      <LocationFailure failure={failure} />
    </>
  );
}
