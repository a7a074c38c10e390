import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import useCommune from "~/hooks/useCommune";
import useNumberFormat from "~/hooks/useNumberFormat";

export default function NoCinema({ nearestCity, onSelectCity, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const commune = useCommune();
  const { code, name, distanceKm } = nearestCity;
  const distance = formatNumber(distanceKm);

  return (
    <EmptyMessage
      testID="movies-no-cinema"
      icon="movie-open-outline"
      title={t("movies.noCinema.title", { name: commune.name })}
      text={`${t("movies.noCinema.text")} ${t("movies.noCinema.nearest", { name, distance })}`}
      action={{
        testID: "movies-nearest",
        label: t("movies.noCinema.action", { name }),
        onPress: () => onSelectCity(code),
      }}
    >
      {children}
    </EmptyMessage>
  );
}
