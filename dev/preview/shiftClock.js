const MIN_OFFSET_MS = 60_000;

/** Moves `Date` by `offsetMs`, so that the preview follows DEV_START_TIME. */
export default function shiftClock(offsetMs) {
  if (Math.abs(offsetMs) < MIN_OFFSET_MS) {
    return;
  }
  const SystemDate = Date;
  const getShiftedTime = () => SystemDate.now() + offsetMs;
  window.Date = new Proxy(SystemDate, {
    construct: (target, values) =>
      values.length > 0 ? new target(...values) : new target(getShiftedTime()),
    get: (target, name) => (name === "now" ? getShiftedTime : target[name]),
  });
}
