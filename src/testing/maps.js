import { Pressable, View } from "react-native";

import { getAdapters } from "~/adapters";
import { useLocationStore } from "~/stores/location";

function MapView(props) {
  return <View testID="map" {...props} />;
}

function Marker({ label, ...props }) {
  return <Pressable role="button" aria-label={label} {...props} />;
}

export function installFakeMaps({ isAvailable = true } = {}) {
  Object.assign(getAdapters(), { maps: { isAvailable, MapView, Marker } });
}

export function setDevicePosition(position) {
  useLocationStore.setState({ position });
}
