import { useTranslation } from "react-i18next";

import useNumberFormat from "~/hooks/useNumberFormat";
import { getCondition } from "~/lib/weather";

/** Returns a function that builds the screen reader's label of an hour or a day. */
export default function useConditionLabel() {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormat();

  return ({ weatherCode, rainProb }, ...leadingParts) =>
    [
      ...leadingParts,
      t(`weather.conditions.${getCondition(weatherCode).name}`),
      rainProb !== null &&
        t("weather.rainChance", { percent: formatPercent(rainProb) }),
    ]
      .filter(Boolean)
      .join(", ");
}
