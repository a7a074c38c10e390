import { buildAlert, buildSnapshot } from "~/testing/factories/weather";

import {
  formatTemperature,
  getCondition,
  getUvLevel,
  selectForecast,
} from "./weather";

function selectAt(timestamp, snapshot = buildSnapshot()) {
  const now = Date.parse(timestamp);
  return selectForecast(snapshot, { now, timeZone: "America/Santiago" });
}

test("the current temperature follows the hour", () => {
  expect(selectAt("2026-07-14T12:59:00-04:00").current.tempC).toBe(13);
});

test("there is no current temperature after the last cached hour", () => {
  expect(selectAt("2026-07-16T12:00:00-04:00").current).toBeUndefined();
});

test("tomorrow moves at local midnight", () => {
  expect(selectAt("2026-07-15T00:01:00-04:00").tomorrow.date).toBe(
    "2026-07-16",
  );
});

test("five days remain after midnight", () => {
  const { days } = selectAt("2026-07-15T00:01:00-04:00");

  expect([days.length, days[0].date]).toEqual([5, "2026-07-15"]);
});

test.each([
  ["17:51", false],
  ["17:52", true],
])("night at %s is %s", (time, expected) => {
  expect(selectAt(`2026-07-14T${time}:00-04:00`).isNight).toBe(expected);
});

test("an alert that has ended is dropped", () => {
  const snapshot = buildSnapshot({ alerts: [buildAlert()] });

  expect(selectAt("2026-07-15T21:00:00-04:00", snapshot).alerts).toEqual([]);
});

test.each([
  [0, "clear"],
  [97, "storm"],
  [null, "unknown"],
  [20, "unknown"],
])("weather code %s is %s", (code, expected) => {
  expect(getCondition(code).name).toBe(expected);
});

test.each([
  [-0.3, "0°"],
  [-2.6, "-3°"],
  [null, "–"],
])("temperature %s is shown as %s", (celsius, expected) => {
  expect(formatTemperature(celsius)).toBe(expected);
});

test("the UV level is that of the rounded index", () => {
  expect(getUvLevel(7.6).name).toBe("veryHigh");
});
