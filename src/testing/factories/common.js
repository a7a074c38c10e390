export const NOW = "2026-07-14T09:30:00-04:00";

export function buildCommune(overrides) {
  return {
    code: "13120",
    name: "Ñuñoa",
    regionCode: "13",
    regionName: "Metropolitana de Santiago",
    lat: -33.4569,
    lng: -70.5976,
    timeZone: "America/Santiago",
    isGreaterSantiago: true,
    population: 241_467,
    aliases: [],
    ...overrides,
  };
}

export function buildSourceResponse(data, overrides = {}) {
  const { isAvailable = data !== null } = overrides;
  return {
    data,
    source: {
      isAvailable,
      fetchedAt: data === null ? null : "2026-07-14T09:12:00-04:00",
      providers: [
        { name: "Proveedor", url: "https://provider.test/", isAvailable },
      ],
      ...overrides,
    },
  };
}
