export function buildIndicator(overrides) {
  return {
    code: "uf",
    value: 40_000,
    date: "2026-07-14",
    prevValue: 39_990,
    prevDate: "2026-07-13",
    isStale: false,
    history: [
      { date: "2026-07-13", value: 39_990 },
      { date: "2026-07-14", value: 40_000 },
    ],
    ...overrides,
  };
}
