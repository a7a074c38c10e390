import Supercluster from "supercluster";

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 32;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/** Returns the zoom level at which `longitudeDelta` degrees fill `width` points. */
export function getZoomLevel({ longitudeDelta }, width) {
  return Math.floor(Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)));
}

/** Groups the pharmacies whose pins would overlap at `zoomLevel`, as `{ position, members }`. */
export function clusterPharmacies(pharmacies, zoomLevel) {
  const index = new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE });
  index.load(
    pharmacies.map((pharmacy) => ({
      type: "Feature",
      properties: { pharmacy },
      geometry: { type: "Point", coordinates: [pharmacy.lng, pharmacy.lat] },
    })),
  );
  return index.getClusters(WORLD_BOUNDS, zoomLevel).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const leaves = feature.properties.cluster
      ? index.getLeaves(feature.id, Infinity)
      : [feature];
    return {
      position: { lat, lng },
      members: leaves.map((leaf) => leaf.properties.pharmacy),
    };
  });
}
