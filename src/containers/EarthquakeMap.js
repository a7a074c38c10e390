import { StyleSheet, View } from "react-native";

import { getAdapters } from "~/adapters";
import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";
import { getMagnitudeTone } from "~/lib/earthquakes";
import { radii, useTheme } from "~/theme";

import PositionMarker from "./PositionMarker";

const POINTS_PER_MAGNITUDE = 3.2;
const MIN_PIN_SIZE = 9;
const MIN_HALO_SIZE = 24;

/** Fills its parent. Render it only when `getAdapters().maps.isAvailable`. */
export default function EarthquakeMap({
  earthquakes,
  selectedId,
  onSelect,
  ...mapProps
}) {
  const { MapView, Marker } = getAdapters().maps;
  const { dark } = useTheme();
  const { formatTitle } = useEarthquakeFormat();

  return (
    <MapView {...mapProps}>
      <PositionMarker />
      {earthquakes.map((earthquake) => {
        const { id, magnitude, place } = earthquake;
        const isSelected = id === selectedId;
        return (
          <Marker
            key={[id, magnitude, isSelected, dark].join()}
            testID={`earthquake-pin-${id}`}
            position={earthquake}
            label={`${formatTitle(earthquake)}, ${place}`}
            zIndex={isSelected ? 100 : Math.round(magnitude * 10)}
            onPress={onSelect && (() => onSelect(earthquake))}
          >
            <Pin magnitude={magnitude} isSelected={isSelected} />
          </Marker>
        );
      })}
    </MapView>
  );
}

function Pin({ magnitude, isSelected }) {
  const { colors } = useTheme();
  const color = colors.tones[getMagnitudeTone(magnitude)].text;
  const size = Math.max(magnitude * POINTS_PER_MAGNITUDE, MIN_PIN_SIZE);
  const haloSize = Math.max(size * 2, isSelected ? 36 : MIN_HALO_SIZE);
  // Small events are many, so their halo is only a transparent touch area.
  const hasHalo = isSelected || magnitude >= 4;

  return (
    <View
      style={[
        styles.halo,
        { width: haloSize, height: haloSize },
        hasHalo && { backgroundColor: `${color}2b` },
        isSelected && { borderWidth: 2, borderColor: color },
      ]}
    >
      <View
        style={[
          styles.dot,
          { width: size, height: size },
          { backgroundColor: color, borderColor: colors.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  dot: { borderWidth: 1.5, borderRadius: radii.pill },
});
