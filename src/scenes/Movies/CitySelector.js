import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useNumberFormat from "~/hooks/useNumberFormat";

import OptionSheet from "./OptionSheet";

/** `city` is the one of `cities` that is on screen, if any. */
export default function CitySelector({ cities, city, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const [isOpen, setIsOpen] = useState(false);

  const options = cities.map(({ code, name, cinemaCount, distanceKm }) => ({
    value: code,
    title: name,
    subtitle: [
      t("movies.cinemaCount", { count: cinemaCount }),
      distanceKm > 0 &&
        t("movies.distance", { distance: formatNumber(distanceKm) }),
    ]
      .filter(Boolean)
      .join(" · "),
  }));

  return (
    <>
      <Button
        testID="movies-city"
        mode={city ? "outlined" : "text"}
        isCompact
        icon="map-marker-outline"
        label={city?.name ?? t("movies.chooseCity")}
        aria-label={city && t("movies.changeCity", { name: city.name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("movies.chooseCity")}
          options={options}
          value={city?.code}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
