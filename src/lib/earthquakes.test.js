import { getMagnitudeTone } from "./earthquakes";

test.each([
  [3.9, "normal"],
  [4, "warning"],
  [5, "high"],
  [6, "critical"],
])("magnitude %s has the tone %s", (magnitude, expected) => {
  expect(getMagnitudeTone(magnitude)).toBe(expected);
});
