import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, {
  Marker as NativeMarker,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
} from "react-native-maps";

import { useTheme } from "~/theme";
import { darkMapColors, lightMapColors } from "~/theme/mapColors";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_RENDER_MS = 600;

const hasMapsKey = Boolean(
  Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS],
);

/** Returns a Google Maps style in the theme's colours, without points of interest. */
function buildMapStyle({ dark, colors }) {
  const { water, land, border } = dark ? darkMapColors : lightMapColors;
  const rules = [
    ["landscape", "geometry", land],
    ["water", "geometry", water],
    ["road", "geometry", dark ? border : colors.outline],
    ["administrative", "geometry.stroke", border],
    ["all", "labels.text.fill", colors.secondaryText],
    ["all", "labels.text.stroke", land],
  ];
  return [
    ...rules.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    { featureType: "poi", stylers: [{ visibility: "off" }] },
  ];
}

/** Fills its parent. The camera starts at `region` and moves whenever that object changes. */
function MapView({ region, isInteractive, onRegionChange, children }) {
  const theme = useTheme();
  const mapRef = useRef(null);
  const [initialRegion] = useState(region);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Android throws if the camera moves before the map's first layout, which can follow `onMapReady`.
    if (isReady && region !== initialRegion) {
      mapRef.current.animateToRegion(region);
    }
  }, [initialRegion, isReady, region]);

  return (
    <NativeMapView
      ref={mapRef}
      // Expo Go has only the platform's default provider, which on iOS is Apple's.
      provider={isRunningInExpoGo() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      customMapStyle={buildMapStyle(theme)}
      userInterfaceStyle={theme.dark ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={onRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </NativeMapView>
  );
}

/** Centres `children` on `position`. They are drawn once: change the `key` to redraw them. */
function Marker({ position, label, children, ...props }) {
  const [isRendering, setIsRendering] = useState(true);

  // Google Maps copies a tracked marker to a bitmap on every frame.
  useEffect(() => {
    const timer = setTimeout(() => setIsRendering(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NativeMarker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      tracksViewChanges={isRendering}
      {...props}
    >
      {/* The marker takes its size from its first native child, which view flattening would remove. */}
      <View collapsable={false}>{children}</View>
    </NativeMarker>
  );
}

export default {
  // Google's SDK crashes the app when a map mounts without an API key.
  isAvailable: hasMapsKey || isRunningInExpoGo(),
  MapView,
  Marker,
};
