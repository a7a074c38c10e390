import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import Touchable from "~/components/Touchable";
import PharmacySummary from "~/containers/PharmacySummary";
import { buildDirectionsUrl } from "~/lib/directions";

export default function PharmacyCard({ pharmacy, style }) {
  const { t } = useTranslation();
  const { name, phone } = pharmacy;
  const openDirections = () =>
    openUrl(buildDirectionsUrl(pharmacy, Platform.OS));

  return (
    <Card testID="pharmacy-card" style={style}>
      <Touchable
        accessibilityRole="button"
        accessibilityHint={t("pharmacies.directionsHint")}
        onPress={openDirections}
      >
        <PharmacySummary pharmacy={pharmacy} />
      </Touchable>
      <ButtonRow>
        <Button
          testID="pharmacy-directions"
          isCompact
          icon="directions"
          label={t("pharmacies.directions")}
          aria-label={t("pharmacies.directionsLabel", { name })}
          onPress={openDirections}
        />
        {Boolean(phone) && (
          <Button
            testID="pharmacy-call"
            isCompact
            mode="outlined"
            icon="phone-outline"
            label={t("pharmacies.call")}
            aria-label={t("pharmacies.callLabel", { name })}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
