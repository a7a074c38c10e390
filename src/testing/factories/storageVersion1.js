// What version 1.0.0 leaves on a phone. Never edit it: a later version must migrate it.

const COMMUNE = {
  code: "04102",
  name: "Coquimbo",
  regionCode: "04",
  regionName: "Coquimbo",
  lat: -29.9533,
  lng: -71.3395,
  timeZone: "America/Santiago",
  isGreaterSantiago: false,
  population: 263_719,
  aliases: [],
};

const USER = {
  id: "7d1f6c0e-52b4-4f0a-9a53-0c6f3e1b2a90",
  email: "camila@example.com",
  displayName: "Camila R.",
  avatarUrl: null,
  locale: "en",
  role: "member",
  hasAcceptedRules: true,
  createdAt: "2026-07-01T12:00:00.123456-04:00",
};

export const STORED_STATES = {
  preferences: {
    language: "en",
    commune: COMMUNE,
    isCommunePicked: true,
    hasCompletedOnboarding: true,
  },
  vehicle: { vehicle: { digit: 7, group: "nonCatalytic" } },
  session: { user: USER, cacheOwnerId: USER.id },
  drafts: {
    post: {
      id: "1b0e3a52-7c1d-4e0b-8a39-5d2f6c9e7a41",
      text: "Corte de luz en el centro",
      photos: [{ key: "photo-1", uri: "file:///cache/1.jpg", mediaId: "m-1" }],
      location: { lat: -29.95, lng: -71.34, place: "Coquimbo" },
    },
    replies: [{ id: "reply-1", postId: "post-1", text: "Ya volvió" }],
  },
  notificationSettings: {
    prefs: {
      quake: true,
      dailyWeather: false,
      extremeWeather: true,
      traffic: true,
      followed: false,
      minMagnitude: 6.5,
      maxDistanceKm: 300,
    },
    pushToken: { platform: "ios", token: "push-token" },
    hasRelayDelivery: true,
    hasSyncFailed: true,
    hasUnsentChanges: true,
    hasDismissedInvite: true,
    isDeviceDeleted: false,
  },
  inbox: {
    lastReadAtMs: 1_784_030_000_000,
    openedEventKeys: ["earthquake:csn-1"],
    shownEventKeys: ["earthquake:csn-1", "earthquake:csn-2"],
  },
};

const CACHED_AT_MS = Date.parse("2026-07-14T08:00:00-04:00");

const EARTHQUAKES_QUERY = {
  queryKey: ["/earthquakes", {}],
  queryHash: '["/earthquakes",{}]',
  state: {
    status: "success",
    fetchStatus: "idle",
    error: null,
    dataUpdatedAt: CACHED_AT_MS,
    data: {
      data: [
        {
          id: "csn-2",
          magnitude: 6.6,
          magnitudeType: "Mw",
          depthKm: 35,
          lat: -30.1,
          lng: -71.8,
          place: "45 km al O de Guanaqueros",
          time: "2026-07-14T07:41:00-04:00",
          isFelt: true,
          agency: "csn",
          url: "https://csn.test/2.html",
        },
      ],
      strongEarthquakes: [],
      source: {
        isAvailable: true,
        fetchedAt: "2026-07-14T07:59:30.654321-04:00",
        providers: [
          { name: "CSN", url: "https://csn.test/", isAvailable: true },
        ],
      },
    },
  },
};

export const STORAGE = {
  asyncStorage: {
    ...Object.fromEntries(
      Object.entries(STORED_STATES).map(([name, state]) => [
        `altiro.${name}`,
        { state, version: 1 },
      ]),
    ),
    "altiro.queryCache": {
      buster: "1",
      timestamp: CACHED_AT_MS,
      clientState: { mutations: [], queries: [EARTHQUAKES_QUERY] },
    },
  },
  secureStore: {
    "altiro.deviceId": "5f0c1d7e-9a24-4b63-8e15-2c7a9d3b6f80",
    "altiro.sessionToken": "stored-token",
  },
};
