import { useTranslation } from "react-i18next";

import { openSettings } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Notice from "~/components/Notice";

/** Explains a `failure` of `useLocationRequest`. */
export default function LocationFailure({ failure }) {
  const { t } = useTranslation();

  if (!failure) {
    return null;
  }

  return (
    <Notice
      testID="location-failure"
      tone="warning"
      icon="map-marker-off-outline"
      text={t(`city.failures.${failure}`)}
    >
      {failure === "blocked" && (
        <Button
          isCompact
          mode="outlined"
          icon="cog-outline"
          label={t("common.openSettings")}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}
