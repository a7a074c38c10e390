import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "~/adapters";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { MIN_TOUCH_SIZE, radii, useTheme } from "~/theme";

/** A count for several pharmacies. For one, a cross while it is open and a clock otherwise. */
export default function ClusterMarker({ cluster, isSelected, onPress }) {
  const { Marker } = getAdapters().maps;
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const count = cluster.members.length;
  const [{ name, isOpen }] = cluster.members;
  const isGroup = count > 1;
  const statusColor = colors.tones[isOpen ? "normal" : "warning"].text;
  const color = isGroup ? colors.primary : statusColor;

  return (
    <Marker
      key={[count, isOpen, isSelected, dark].join()}
      testID={isGroup ? "pharmacy-cluster" : "pharmacy-pin"}
      position={cluster.position}
      label={isGroup ? t("pharmacies.map.cluster", { count }) : name}
      zIndex={isSelected ? 2 : 1}
      onPress={onPress}
    >
      <View
        style={[
          styles.circle,
          styles.halo,
          (isGroup || isSelected) && { backgroundColor: `${color}33` },
          isSelected && { borderWidth: 2, borderColor: color },
        ]}
      >
        <View
          style={[
            styles.circle,
            styles.pin,
            { backgroundColor: color, borderColor: colors.surface },
          ]}
        >
          {isGroup ? (
            <Text
              variant="captionStrong"
              color="surface"
              allowFontScaling={false}
            >
              {count}
            </Text>
          ) : (
            <Icon
              name={isOpen ? "plus-thick" : "clock-outline"}
              size={16}
              color="surface"
            />
          )}
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  halo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  pin: { width: 32, height: 32, borderWidth: 2 },
});
