// Keeps a difference of one degree from filling the whole chart.
const MIN_SPAN_C = 6;

/** Returns a function that maps a temperature to 0..1 within the range of `temperatures`. */
export function buildTemperatureRatio(temperatures) {
  const values = temperatures.filter((value) => value !== null);
  const lowest = Math.min(...values);
  const span = Math.max(Math.max(...values) - lowest, MIN_SPAN_C);
  return (celsius) => (celsius - lowest) / span;
}
