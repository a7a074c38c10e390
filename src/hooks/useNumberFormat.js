import { useTranslation } from "react-i18next";

import {
  formatDistance,
  formatNumber,
  formatPercent,
  formatPesos,
} from "~/lib/numberFormat";

/** Returns the number formatters for the user's language. */
export default function useNumberFormat() {
  const { language } = useTranslation().i18n;

  return {
    formatNumber: (value, decimalCount) =>
      formatNumber(value, language, decimalCount),
    formatPesos: (value, decimalCount) =>
      formatPesos(value, language, decimalCount),
    formatPercent: (value, decimalCount) =>
      formatPercent(value, language, decimalCount),
    formatDistance: (meters) => formatDistance(meters, language),
  };
}
