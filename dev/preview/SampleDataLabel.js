import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";

import { fontFamilies } from "~/theme";

const LABELS = { es: "Datos de ejemplo", en: "Sample data" };

export default function SampleDataLabel() {
  const { i18n } = useTranslation();

  return (
    <Text allowFontScaling={false} style={styles.label}>
      {LABELS[i18n.language]}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: 0,
    left: "50%",
    transform: [{ translateX: "-50%" }],
    paddingHorizontal: 8,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: "rgba(0, 0, 0, 0.45)",
    color: "white",
    fontFamily: fontFamilies.semibold,
    fontSize: 9,
    pointerEvents: "none",
  },
});
