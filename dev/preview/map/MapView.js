import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import BaseLayer from "./BaseLayer";
import {
  buildProjection,
  fitCamera,
  getVisibleRegion,
  ProjectionContext,
} from "./projection";

const WHEEL_PIXELS_PER_DOUBLING = 300;
const MIN_SCALE = 300;
const MAX_SCALE = 10_000_000;

/** The browser's twin of the native map: drag to pan, scroll to zoom. */
export default function MapView({
  region,
  isInteractive,
  onRegionChange,
  children,
}) {
  const [size, setSize] = useState(null);
  // The user's last pan or zoom, which holds until `region` changes.
  const [gesture, setGesture] = useState(null);
  const camera = useMemo(
    () =>
      gesture?.region === region
        ? gesture.camera
        : size && fitCamera(region, size),
    [gesture, region, size],
  );
  const projection = useMemo(
    () => camera && buildProjection(camera, size),
    [camera, size],
  );
  const moveCamera = (nextCamera) => setGesture({ region, camera: nextCamera });

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, size)),
  );
  useEffect(() => {
    if (camera) {
      reportRegion();
    }
  }, [camera]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden behind another has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons === 1) {
      const point = [size.width / 2 - movementX, size.height / 2 - movementY];
      moveCamera({ ...camera, center: projection.invert(point) });
    }
  }

  function handleWheel({ deltaY }) {
    const scale = camera.scale / 2 ** (deltaY / WHEEL_PIXELS_PER_DOUBLING);
    moveCamera({
      ...camera,
      scale: Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE),
    });
  }

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      onPointerMove={isInteractive ? handlePointerMove : undefined}
      onWheel={isInteractive ? handleWheel : undefined}
      style={[StyleSheet.absoluteFill, styles.map, isInteractive && styles.pan]}
    >
      {projection && (
        <ProjectionContext value={projection}>
          <BaseLayer projection={projection} size={size} />
          {children}
        </ProjectionContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "clip", userSelect: "none" },
  pan: { cursor: "grab", touchAction: "none" },
});
