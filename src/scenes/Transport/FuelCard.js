import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import SourceFooter from "~/containers/SourceFooter";
import useCommune from "~/hooks/useCommune";

import FuelStationRow from "./FuelStationRow";
import FuelTable from "./FuelTable";

export default function FuelCard({ data: rows, ...cardProps }) {
  const { t } = useTranslation();
  const commune = useCommune();
  const [fuelType, setFuelType] = useState(null);
  const selectedRow = rows.find((row) => row.fuelType === fuelType) ?? rows[0];
  const stations = selectedRow?.cheapestStations ?? [];
  const isRegional = rows.every((row) => row.scope !== "commune");

  return (
    <SourceCard caption={t("transport.fuel.caption")} {...cardProps}>
      {isRegional && (
        <Notice
          testID="fuel-region-notice"
          text={t("transport.fuel.noStations", {
            commune: commune.name,
            region: commune.regionName,
          })}
        />
      )}
      <FuelTable rows={rows} isRegional={isRegional} />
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
      {cardProps.source.isAvailable && (
        <SourceFooter source={cardProps.source} />
      )}
    </SourceCard>
  );
}
