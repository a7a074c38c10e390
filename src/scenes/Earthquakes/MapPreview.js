import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import EarthquakeMap from "~/containers/EarthquakeMap";
import { fitRegion } from "~/lib/mapRegion";

import MapButton from "./MapButton";

const WINDOW_HEIGHT_SHARE = 0.28;
const FRAMED_EVENT_COUNT = 3;
const MIN_REGION_DEGREES = 8;

/** Frames the latest events. It does not pan, so a drag scrolls the list. */
export default function MapPreview({ earthquakes, origin, onExpand }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const region = useMemo(() => {
    const points = earthquakes.slice(0, FRAMED_EVENT_COUNT);
    return fitRegion(points.length > 0 ? points : [origin], MIN_REGION_DEGREES);
  }, [earthquakes, origin]);

  return (
    <View style={{ height: height * WINDOW_HEIGHT_SHARE }}>
      <EarthquakeMap
        region={region}
        isInteractive={false}
        earthquakes={earthquakes}
        onSelect={({ id }) => navigation.navigate("EarthquakeDetail", { id })}
      />
      <MapButton
        testID="earthquakes-expand-map"
        icon="arrow-expand"
        label={t("earthquakes.map.expand")}
        onPress={onExpand}
      />
    </View>
  );
}
