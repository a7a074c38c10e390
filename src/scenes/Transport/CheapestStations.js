import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";
import Text from "~/components/Text";

import FuelStationRow from "./FuelStationRow";

export default function CheapestStations({ rows }) {
  const { t } = useTranslation();
  const [fuelType, setFuelType] = useState(null);
  const selectedRow = rows.find((row) => row.fuelType === fuelType) ?? rows[0];
  const stations = selectedRow.cheapestStations;

  return (
    <>
      <Text role="heading" variant="rowTitle">
        {t("transport.fuel.cheapest")}
      </Text>
      <ChipRow>
        {rows.map((row) => (
          <Chip
            key={row.fuelType}
            testID={`fuel-type-${row.fuelType}`}
            label={t(`transport.fuel.shortNames.${row.fuelType}`)}
            aria-label={t(`transport.fuel.names.${row.fuelType}`)}
            isSelected={row === selectedRow}
            onPress={() => setFuelType(row.fuelType)}
          />
        ))}
      </ChipRow>
      <View>
        {stations.map((station) => (
          <FuelStationRow key={station.id} station={station} />
        ))}
        {stations.length === 0 && (
          <Text color="secondaryText">{t("transport.fuel.noneNearby")}</Text>
        )}
      </View>
    </>
  );
}
