/** The look of each line state, from the most severe to the least. */
export const LINE_STATES = {
  closed: { tone: "critical", icon: "close-circle-outline" },
  partial: { tone: "high", icon: "alert-outline" },
  delayed: { tone: "warning", icon: "clock-alert-outline" },
  unknown: { tone: "neutral", icon: "help-circle-outline" },
  normal: { tone: "normal", icon: "check" },
};

/**
 * Returns `{ isClosedForNight, hours, lines }` at `now`, which can be long after the response.
 * `hours` is the current service period, or the next one at night.
 */
export function getNetworkStatus(lines, now) {
  const hours = lines[0].serviceHours.find(
    ({ closesAt }) => now < Date.parse(closesAt),
  );
  // A response older than all of its service periods says nothing about the present.
  if (!hours) {
    const expired = { state: "unknown", message: "", affectedStations: [] };
    return {
      isClosedForNight: false,
      lines: lines.map((line) => ({ ...line, ...expired })),
    };
  }
  return {
    isClosedForNight: now < Date.parse(hours.opensAt),
    hours,
    lines: lines.map((line) => ({ ...line, state: line.reportedState })),
  };
}

export function sortBySeverity(lines) {
  const states = Object.keys(LINE_STATES);
  return [...lines].sort(
    (first, second) =>
      states.indexOf(first.state) - states.indexOf(second.state),
  );
}

/** Returns "4A" for "L4A". */
export function getLineNumber(lineName) {
  return lineName.slice(1);
}
