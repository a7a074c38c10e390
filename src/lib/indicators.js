/** The UTM is published in whole pesos; the UF and the dollar have cents. */
export function getDecimalCount(code) {
  return code === "utm" ? 0 : 2;
}

export function getChangePercent({ value, prevValue }) {
  return prevValue === null ? null : ((value - prevValue) / prevValue) * 100;
}
