import { useContext } from "react";
import { Pressable, StyleSheet } from "react-native";

import { ProjectionContext } from "./projection";

export default function Marker({ position, label, zIndex, ...props }) {
  const projection = useContext(ProjectionContext);
  const [left, top] = projection([position.lng, position.lat]);

  return (
    <Pressable
      role={props.onPress ? "button" : "img"}
      aria-label={label}
      style={[styles.marker, { left, top, zIndex }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    transform: [{ translateX: "-50%" }, { translateY: "-50%" }],
  },
});
