import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import LoadFailure from "~/components/LoadFailure";
import Notice from "~/components/Notice";
import Skeleton from "~/components/Skeleton";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import { buildQueryOptions } from "~/network/queries";

import ProviderRow from "./ProviderRow";

const SOURCE_ICONS = {
  earthquakes: "pulse",
  weather: "weather-partly-cloudy",
  fuel: "gas-station",
  subway: "subway-variant",
  restrictions: "car-off",
  traffic: "traffic-cone",
  pharmacies: "medical-bag",
  indicators: "chart-line",
  movies: "movie-open-outline",
  news: "newspaper-variant-outline",
};

const COMMUNE_DATA_CREDITS = [
  {
    name: "INE",
    credit:
      "Instituto Nacional de Estadísticas, Censo 2017 y 2024 (CC BY-SA 4.0)",
    url: "https://www.ine.gob.cl/",
  },
  {
    name: "GeoNames",
    credit: "GeoNames (CC BY 4.0)",
    url: "https://www.geonames.org/",
  },
  {
    name: "BCN",
    credit: "Biblioteca del Congreso Nacional de Chile",
    url: "https://www.bcn.cl/",
  },
  {
    name: "SUBDERE",
    credit: "Códigos Únicos Territoriales",
    url: "https://www.subdere.gov.cl/",
  },
];

function getStatus(provider, providers) {
  if (provider.isAvailable) {
    return "available";
  }
  const isOnStandby =
    provider.isFallback && providers.some(({ isAvailable }) => isAvailable);
  return isOnStandby ? "standby" : "unavailable";
}

export default function Sources() {
  const { t } = useTranslation();
  const {
    data: sources,
    dataUpdatedAt,
    isPending,
    error,
    refetch,
  } = useQuery(buildQueryOptions("/sources"));

  return (
    <Screen
      testID="sources-screen"
      title={t("home.sources")}
      updatedAt={dataUpdatedAt}
    >
      <ScrollContent onRefresh={refetch}>
        <Notice
          title={t("sources.unofficial")}
          text={`${t("common.disclaimer")} ${t("sources.notAnAlert")}`}
        />
        {isPending && <Skeleton rowCounts={[2, 1, 1]} />}
        {!sources && !isPending && (
          <LoadFailure error={error} onRetry={refetch} />
        )}
        {sources?.map(({ name, providers }) => (
          <Card key={name}>
            <CardHeader
              icon={SOURCE_ICONS[name] ?? "database-outline"}
              title={t(`sources.names.${name}`, name)}
            />
            {providers.map(({ key, ...provider }) => (
              <ProviderRow
                key={key}
                {...provider}
                status={getStatus(provider, providers)}
              />
            ))}
          </Card>
        ))}
        <Card>
          <CardHeader icon="map-outline" title={t("sources.names.communes")} />
          {COMMUNE_DATA_CREDITS.map((credit) => (
            <ProviderRow key={credit.name} {...credit} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
