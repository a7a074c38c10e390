import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { openSettings } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Notice from "~/components/Notice";
import { detectCommune } from "~/location/detectCommune";
import { updatePostDraft } from "~/stores/drafts";
import { useLocationStore } from "~/stores/location";
import { useTheme } from "~/theme";

export default function LocationRow({
  location,
  isLocating,
  disabled,
  onLocatingChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failure, setFailure] = useState(null);

  async function addLocation() {
    onLocatingChange(true);
    const result = await detectCommune({ shouldPrompt: true });
    setFailure(result.failure);
    if (result.commune) {
      const { position } = useLocationStore.getState();
      // The server names the commune from these coordinates, then rounds them further.
      updatePostDraft({
        location: {
          lat: Number(position.lat.toFixed(3)),
          lng: Number(position.lng.toFixed(3)),
          place: result.commune.name,
        },
      });
    }
    onLocatingChange(false);
  }

  const subtitle = location
    ? t("community.compose.locationOn", { place: location.place })
    : t("community.compose.locationOff");

  return (
    <>
      <Card isList>
        <ListRow
          testID="compose-location"
          role="checkbox"
          aria-checked={Boolean(location)}
          icon={location ? "map-marker" : "map-marker-outline"}
          title={t("community.compose.location")}
          subtitle={isLocating ? t("community.compose.locating") : subtitle}
          disabled={disabled || isLocating}
          onPress={
            location ? () => updatePostDraft({ location: null }) : addLocation
          }
          trailing={
            isLocating ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon
                name={location ? "checkbox-marked" : "checkbox-blank-outline"}
                size={26}
                color={location ? "primary" : "control"}
              />
            )
          }
        />
      </Card>
      {failure && (
        <Notice
          testID="compose-location-failure"
          role="alert"
          tone="warning"
          icon="map-marker-off-outline"
          text={t(`community.compose.locationFailures.${failure}`)}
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
      )}
    </>
  );
}
