const LOCALES = { es: "es-CL", en: "en-US" };

const formatters = new Map();

/** Formats `value` with exactly `decimalCount` decimals: `1.254,5` or `1,254.5`. */
export function formatNumber(value, language, decimalCount = 0) {
  const key = `${language}:${decimalCount}`;
  if (!formatters.has(key)) {
    const options = {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    };
    formatters.set(key, new Intl.NumberFormat(LOCALES[language], options));
  }
  // A value that rounds to zero must not show as "-0".
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimalCount;
  return formatters.get(key).format(roundsToZero ? 0 : value);
}

export function formatPesos(value, language, decimalCount = 0) {
  const amount = formatNumber(value, language, decimalCount);
  return language === "es" ? `$${amount}` : `CLP\u00a0${amount}`;
}

export function formatPercent(value, language, decimalCount = 0) {
  const amount = formatNumber(value, language, decimalCount);
  return language === "es" ? `${amount}\u00a0%` : `${amount}%`;
}

/** Returns metres below 1 km, and otherwise kilometres to one decimal. */
export function formatDistance(meters, language) {
  return Math.round(meters) < 1000
    ? `${Math.round(meters)}\u00a0m`
    : `${formatNumber(meters / 1000, language, 1)}\u00a0km`;
}
