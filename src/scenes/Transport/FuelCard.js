import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import SourceCard from "~/containers/SourceCard";
import SourceFooter from "~/containers/SourceFooter";
import useCommune from "~/hooks/useCommune";

import CheapestStations from "./CheapestStations";
import FuelTable from "./FuelTable";

export default function FuelCard({ data: rows, ...cardProps }) {
  const { t } = useTranslation();
  const commune = useCommune();
  const hasStations = rows.some((row) => row.cheapestStations.length > 0);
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
      {hasStations && <CheapestStations rows={rows} />}
      {cardProps.source.isAvailable && (
        <SourceFooter source={cardProps.source} />
      )}
    </SourceCard>
  );
}
