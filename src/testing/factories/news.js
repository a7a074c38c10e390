export function buildStory(overrides) {
  return {
    id: "1",
    title: "Reabren el paso Los Libertadores",
    source: "Cooperativa",
    url: "https://www.cooperativa.cl/paso",
    publishedAt: "2026-07-14T09:05:00-04:00",
    outletCount: 1,
    related: [],
    ...overrides,
  };
}
