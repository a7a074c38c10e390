import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { getAdapters } from "~/adapters";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import PositionMarker from "~/containers/PositionMarker";
import { fitRegion } from "~/lib/mapRegion";
import { hasCoordinates } from "~/lib/pharmacies";
import { spacing } from "~/theme";

import ClusterMarker from "./ClusterMarker";
import { clusterPharmacies, getZoomLevel } from "./clusters";
import PharmacyCard from "./PharmacyCard";

const FRAMED_PHARMACY_COUNT = 6;
const MIN_INITIAL_DEGREES = 0.03;
// Small enough to pass the last zoom level that clusters.
const MIN_CLUSTER_DEGREES = 0.001;

/** Needs at least one pharmacy with coordinates. */
export default function PharmacyMap({ query, pharmacies, position }) {
  const { MapView } = getAdapters().maps;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const located = pharmacies.filter(hasCoordinates);
  const unlocatedCount = pharmacies.length - located.length;
  const [region, setRegion] = useState(() =>
    fitRegion(
      [position ?? located[0], ...located.slice(0, FRAMED_PHARMACY_COUNT)],
      MIN_INITIAL_DEGREES,
    ),
  );
  const [zoomLevel, setZoomLevel] = useState(getZoomLevel(region, width));
  const [selectedId, setSelectedId] = useState(null);
  const selected = located.find(({ id }) => id === selectedId) ?? located[0];

  function handleClusterPress({ members }) {
    if (members.length === 1) {
      setSelectedId(members[0].id);
    } else {
      setRegion(fitRegion(members, MIN_CLUSTER_DEGREES));
    }
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          region={region}
          isInteractive
          onRegionChange={(visibleRegion) =>
            setZoomLevel(getZoomLevel(visibleRegion, width))
          }
        >
          <PositionMarker />
          {clusterPharmacies(located, zoomLevel).map((cluster) => (
            <ClusterMarker
              key={cluster.members[0].id}
              cluster={cluster}
              isSelected={cluster.members.includes(selected)}
              onPress={() => handleClusterPress(cluster)}
            />
          ))}
        </MapView>
        {!query.source.isAvailable && (
          <Pill
            tone="warning"
            icon="alert-outline"
            label={t("common.sourceUnavailable")}
            style={styles.warning}
          />
        )}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <PharmacyCard pharmacy={selected} />
        {unlocatedCount > 0 && (
          <Text variant="caption" color="secondaryText" style={styles.note}>
            {t("pharmacies.map.unlocated", { count: unlocatedCount })}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  warning: { position: "absolute", top: spacing.gap, alignSelf: "center" },
  panel: { maxHeight: "45%", flexGrow: 0 },
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.gap,
  },
  note: { textAlign: "center" },
});
