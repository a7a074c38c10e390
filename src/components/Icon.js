import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { useTheme } from "~/theme";

/** A decorative Material Design icon. `color` is the name of a theme colour or of a tone. */
export default function Icon({ name, size = 20, color = "primary", style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors.tones[color]?.text ?? colors[color]}
      style={style}
    />
  );
}
