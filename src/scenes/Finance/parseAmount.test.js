import parseAmount from "./parseAmount";

test.each([
  ["3,5", 3.5],
  ["3.5", 3.5],
  ["3,", 3],
  [",5", 0.5],
  ["0.500", 0.5],
  ["1,200.50", 1200.5],
  ["1.200,50", 1200.5],
  ["1.200.000", 1_200_000],
  ["1,200,000", 1_200_000],
  [" $ 1 200 ", 1200],
])("reads %j as %d in both languages", (text, expected) => {
  expect([parseAmount(text, "es"), parseAmount(text, "en")]).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ["1.200", "es", 1200],
  ["1.200", "en", 1.2],
  ["1,200", "es", 1.2],
  ["1,200", "en", 1200],
])("reads the ambiguous %j in %s as %d", (text, language, expected) => {
  expect(parseAmount(text, language)).toBe(expected);
});

test.each(["", ".", "abc", "-3", "1e5", "1.2.3", "1,20,0", "12.34,5"])(
  "rejects %j",
  (text) => {
    expect(parseAmount(text, "es")).toBeNull();
  },
);
