import { useTranslation } from "react-i18next";

import { openSettings } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Notice from "~/components/Notice";

/** Explains a `failure` of `useLocationRequest`. `hint` names an alternative. */
export default function LocationFailure({ failure, hint }) {
  const { t } = useTranslation();

  if (!failure) {
    return null;
  }

  return (
    <Notice
      testID="location-failure"
      role="alert"
      tone={failure === "outsideChile" ? "info" : "warning"}
      icon="map-marker-off-outline"
      text={[t(`city.failures.${failure}`), hint].filter(Boolean).join(" ")}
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
