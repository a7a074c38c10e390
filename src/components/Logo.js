import { Image } from "expo-image";

import icon from "~/assets/icon.png";

export default function Logo({ size }) {
  return (
    <Image
      source={icon}
      alt=""
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
