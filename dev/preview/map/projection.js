import { geoMercator } from "d3-geo";
import { createContext } from "react";

export const ProjectionContext = createContext(null);

/** Returns the camera, `{ center, scale }`, that fits `region` in a view of `size`. */
export function fitCamera(region, { width, height }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const coordinates = [-0.5, 0.5].map((side) => [
    longitude + side * longitudeDelta,
    latitude + side * latitudeDelta,
  ]);
  const projection = geoMercator().fitSize([width, height], {
    type: "MultiPoint",
    coordinates,
  });
  return {
    center: projection.invert([width / 2, height / 2]),
    scale: projection.scale(),
  };
}

export function buildProjection({ center, scale }, { width, height }) {
  // The margin keeps the stroke of a clipped polygon out of view.
  return geoMercator()
    .center(center)
    .scale(scale)
    .translate([width / 2, height / 2])
    .precision(0)
    .clipExtent([
      [-4, -4],
      [width + 4, height + 4],
    ]);
}

export function getVisibleRegion(camera, size) {
  const projection = buildProjection(camera, size);
  const [west, north] = projection.invert([0, 0]);
  const [east, south] = projection.invert([size.width, size.height]);
  return {
    latitude: (north + south) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
