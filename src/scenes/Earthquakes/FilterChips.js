import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";

import { FILTERS } from "./useEarthquakes";

export default function FilterChips({ filter, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {Object.keys(FILTERS).map((name) => (
        <Chip
          key={name}
          testID={`earthquakes-filter-${name}`}
          label={t(`earthquakes.filters.${name}`)}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
