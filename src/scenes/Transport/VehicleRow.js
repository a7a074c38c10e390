import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ListRow from "~/components/ListRow";
import { useVehicleStore } from "~/stores/vehicle";

import VehicleDialog from "./VehicleDialog";

export default function VehicleRow() {
  const { t } = useTranslation();
  const vehicle = useVehicleStore((state) => state.vehicle);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        testID="vehicle-edit"
        hasDivider
        icon="car-outline"
        title={
          vehicle
            ? t("transport.vehicle.saved", { digit: vehicle.digit })
            : t("transport.vehicle.add")
        }
        subtitle={
          vehicle
            ? t(`transport.vehicle.groups.${vehicle.group}.title`)
            : t("transport.vehicle.addHint")
        }
        style={styles.row}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <VehicleDialog vehicle={vehicle} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 0 } });
