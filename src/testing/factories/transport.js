export function buildSubwayLine(overrides) {
  return {
    line: "L1",
    state: "normal",
    reportedState: "normal",
    message: "",
    terminals: ["San Pablo", "Los Dominicos"],
    affectedStations: [],
    serviceHours: ["14", "15"].map((day) => ({
      opensAt: `2026-07-${day}T06:00:00-04:00`,
      closesAt: `2026-07-${day}T23:00:00-04:00`,
    })),
    updatedAt: "2026-07-14T09:12:00-04:00",
    ...overrides,
  };
}

export function buildRestrictionDay({
  date = "2026-07-14",
  ...overrides
} = {}) {
  return {
    date,
    state: "restricted",
    active: true,
    digits: [0, 1],
    nonCatalyticDigits: [0, 1, 2, 3],
    startsAt: `${date}T07:30:00-04:00`,
    endsAt: `${date}T21:00:00-04:00`,
    isHoliday: false,
    episode: null,
    credit: "Resolución 1/2026",
    ...overrides,
  };
}

export function buildInactiveDay(overrides) {
  return buildRestrictionDay({
    state: "unrestricted",
    active: false,
    digits: [],
    nonCatalyticDigits: [],
    startsAt: null,
    endsAt: null,
    ...overrides,
  });
}

export function buildEpisode(level) {
  return {
    level,
    url: "https://provider.test/episode/",
    mayAddDigits: level === "emergencia",
    mayAddNonCatalyticDigits: level !== "alerta",
  };
}

export function buildFuelStation(overrides) {
  return {
    id: 1,
    brand: "Copec",
    address: "Av. Grecia 100",
    communeName: "Ñuñoa",
    lat: -33.46,
    lng: -70.6,
    pricePerLitreClp: 1199,
    isSelfService: false,
    updatedAt: "2026-07-12T09:00:00-04:00",
    ...overrides,
  };
}

export function buildFuelPrice(overrides) {
  return {
    fuelType: "93",
    scope: "commune",
    pricePerLitreClp: 1254,
    nationalPricePerLitreClp: 1281,
    cheapestStations: [buildFuelStation()],
    ...overrides,
  };
}

export function buildTrafficAlert(overrides) {
  return {
    id: "a",
    category: "incident",
    place: "Alameda",
    text: "Choque en la pista derecha.",
    url: "https://provider.test/alert/",
    lat: null,
    lng: null,
    providerName: "Transporte Informa",
    createdAt: "2026-07-14T09:22:00-04:00",
    hasTime: true,
    ...overrides,
  };
}
