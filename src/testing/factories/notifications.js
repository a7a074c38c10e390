export function buildInboxEntry(overrides = {}) {
  const { eventKey = "earthquake:csn-1" } = overrides;
  return {
    id: `id-${eventKey}`,
    eventKey,
    kind: "quake",
    title: "Sismo de magnitud 5,4",
    body: "38 km al O de Tongoy",
    path: "earthquakes/csn-1",
    createdAt: "2026-07-14T09:29:00-04:00",
    expiresAt: "2999-01-01T00:00:00Z",
    ...overrides,
  };
}
