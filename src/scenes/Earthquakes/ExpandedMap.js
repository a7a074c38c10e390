import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import EarthquakeMap from "~/containers/EarthquakeMap";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

import EarthquakeRow from "./EarthquakeRow";
import FilterChips from "./FilterChips";
import MapButton from "./MapButton";

const MAINLAND_REGION = {
  latitude: -32,
  longitude: -71,
  latitudeDelta: 30,
  longitudeDelta: 12,
};

export default function ExpandedMap({
  earthquakes,
  filter,
  setFilter,
  onCollapse,
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const [selectedId, setSelectedId] = useState(null);
  const selectedEarthquake =
    earthquakes.find(({ id }) => id === selectedId) ?? earthquakes[0];

  return (
    <>
      <View style={styles.map}>
        <EarthquakeMap
          region={MAINLAND_REGION}
          isInteractive
          earthquakes={earthquakes}
          selectedId={selectedEarthquake?.id}
          onSelect={({ id }) => setSelectedId(id)}
        />
        <MapButton
          testID="earthquakes-collapse-map"
          icon="arrow-collapse"
          label={t("earthquakes.map.collapse")}
          onPress={onCollapse}
        />
      </View>
      <View style={styles.panel}>
        <FilterChips filter={filter} onChange={setFilter} />
        {selectedEarthquake && (
          <Card isList>
            <EarthquakeRow
              earthquake={selectedEarthquake}
              timeLabel={formatDateTime(selectedEarthquake.time)}
            />
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: {
    gap: spacing.gap,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.gap,
  },
});
