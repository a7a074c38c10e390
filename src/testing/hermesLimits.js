// Node has these APIs and the Hermes of React Native 0.86 does not, so a use must fail here too.
const MISSING_APIS = [
  [globalThis, ["FinalizationRegistry", "Iterator"]],
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Map, ["groupBy"]],
  [Object, ["groupBy"]],
  [
    Intl,
    [
      "DisplayNames",
      "DurationFormat",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ],
  ],
  [Intl.DateTimeFormat.prototype, ["formatRange", "formatRangeToParts"]],
  [Intl.NumberFormat.prototype, ["formatRange", "formatToParts"]],
];

for (const [owner, names] of MISSING_APIS) {
  for (const name of names) {
    delete owner[name];
  }
}
