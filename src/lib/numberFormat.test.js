import { formatDistance, formatNumber, formatPesos } from "./numberFormat";

test.each([
  ["es", "$1.254"],
  ["en", "CLP\u00a01,254"],
])("pesos in %s read %s", (language, expected) => {
  expect(formatPesos(1254, language)).toBe(expected);
});

test("a small negative value has no minus sign", () => {
  expect(formatNumber(-0.3, "es")).toBe("0");
});

test.each([
  [450, "450\u00a0m"],
  [999.6, "1,0\u00a0km"],
  [2340, "2,3\u00a0km"],
])("%d metres read %s", (meters, expected) => {
  expect(formatDistance(meters, "es")).toBe(expected);
});
