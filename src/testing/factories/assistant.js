export function buildAnswer(overrides) {
  return {
    state: "answered",
    answer: "Sí, 70 % de lluvia.\nOpen-Meteo, 09:12 · Solo informativo",
    topics: ["weather"],
    commune: "13120",
    sources: [],
    links: [],
    ...overrides,
  };
}

export function buildDailySummary(overrides) {
  return {
    date: "2026-07-14",
    locale: "es",
    text: "Las noticias con más cobertura",
    createdAt: "2026-07-14T07:00:00-04:00",
    stories: [
      {
        title: "Sistema frontal llega a la zona central",
        source: "Cooperativa",
        url: "https://news.test/sistema-frontal",
        publishedAt: "2026-07-14T06:10:00-04:00",
        outletCount: 3,
      },
    ],
    earthquakes: [
      {
        id: "csn-1",
        magnitude: 5.4,
        place: "38 km al O de Tongoy",
        time: "2026-07-14T04:10:00-04:00",
      },
    ],
    indicators: [{ code: "uf", value: 39_485.65, prevValue: 39_480 }],
    ...overrides,
  };
}
