import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "~/adapters";
import SegmentedControl from "~/components/SegmentedControl";
import SourceContent from "~/containers/SourceContent";
import TabScreen from "~/containers/TabScreen";
import useCommune from "~/hooks/useCommune";
import usePharmacies from "~/hooks/usePharmacies";
import { hasCoordinates } from "~/lib/pharmacies";
import { spacing } from "~/theme";

import PharmacyList from "./PharmacyList";
import PharmacyMap from "./PharmacyMap";

const VIEW_ICONS = { list: "format-list-bulleted", map: "map-outline" };

export default function Pharmacies() {
  const { t } = useTranslation();
  const { code } = useCommune();
  const state = usePharmacies();
  const [view, setView] = useState("list");
  const hasMap =
    getAdapters().maps.isAvailable && state.pharmacies.some(hasCoordinates);

  return (
    <TabScreen
      testID="pharmacies-screen"
      title={t("pharmacies.title")}
      updatedAt={state.query.updatedAt}
    >
      {hasMap && (
        <View style={styles.toggle}>
          <SegmentedControl
            testID="pharmacies-view"
            options={Object.entries(VIEW_ICONS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`pharmacies.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      <SourceContent query={state.query} skeletonRowCounts={[2, 2, 2]}>
        {() =>
          hasMap && view === "map" ? (
            <PharmacyMap key={code} {...state} />
          ) : (
            <PharmacyList key={code} {...state} hasTopPadding={!hasMap} />
          )
        }
      </SourceContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: spacing.medium, paddingVertical: spacing.gap },
});
