export default {
  subway: {
    title: "Santiago Metro",
    tileTitle: "Metro",
    line: "Line {{number}}",
    allNormal: "All normal",
    closedForNight: "Closed",
    opensToday: "Opens today at {{time}}",
    opensTomorrow: "Opens tomorrow at {{time}}",
    hours: "Usual hours today: {{start}} to {{end}}",
    states: {
      normal: "Normal",
      delayed: "Delayed",
      partial: "Partial service",
      closed: "Interrupted",
      unknown: "Unconfirmed",
    },
    summaries: {
      delayed: "{{line}} delayed",
      partial: "{{line}} partly closed",
      closed: "{{line}} interrupted",
      unknown: "{{line}} unconfirmed",
    },
    stations: {
      closed_one: "Closed station:",
      closed_other: "Closed stations:",
      entrances_closed: "Some entrances closed:",
      interchange_closed: "No transfer:",
      unknown: "Unconfirmed:",
    },
  },
  restriction: {
    title: "Driving restriction",
    groups: { catalytic: "Green seal", nonCatalytic: "No green seal" },
    rules:
      "It goes by the plate's last digit.\nGreen seal (catalytic): only cars registered before Sept 2011.\nNo green seal: every digit inside the Américo Vespucio ring road.",
    credit: "Source: {{credit}}",
    ended: "Ended",
    expired: "Connect to see today's restriction.",
    episodesUnavailable:
      "We couldn't check for a pollution episode, which could add digits.",
    states: {
      unrestricted: "No restriction on weekends.",
      holiday: "No restriction on public holidays.",
      episodeOnly: "Only the pollution episode's restriction applies.",
      out_of_season: "Out of season. The restriction runs from May to August.",
      not_published:
        "We don't have this year's official calendar yet. Check the digits at mtt.gob.cl.",
    },
    alerts: {
      restricted: "{{day}}, your vehicle is restricted",
      restrictedInsideRing:
        "{{day}}, your vehicle is restricted inside the ring road",
      possiblyRestricted: "{{day}}, your vehicle may be restricted",
    },
    verdicts: {
      restricted: "Applies to you",
      restrictedInsideRing: "Applies to you inside the ring",
      possiblyRestricted: "May apply to you",
      unrestricted: "Doesn't apply",
    },
  },
  episodes: {
    alerta: {
      title: "Air quality alert",
      text: "It usually adds no digits. See Aire RM's notice.",
    },
    preemergencia: {
      title: "Air quality pre-emergency",
      text: "It may add digits for cars without a green seal, pickups and cargo vehicles. See Aire RM's notice.",
    },
    emergencia: {
      title: "Air quality emergency",
      text: "It may add digits with or without a green seal. See Aire RM's notice.",
    },
  },
  vehicle: {
    title: "Your vehicle",
    add: "Does it apply to you?",
    addHint:
      "Save your digit on this phone, and Home will tell you when it does.",
    saved: "Your plate ends in {{digit}}",
    digit: "Last digit of the plate",
    group: "Vehicle group",
    remove: "Remove vehicle",
    groups: {
      catalytic: {
        title: "Green seal, older",
        text: "Car from before Sept 2011, or motorcycle from 2002 to Aug 2010",
      },
      nonCatalytic: {
        title: "No green seal",
        text: "Non-catalytic car, or motorcycle from before 2002",
      },
      exempt: {
        title: "Green seal, newer",
        text: "Car from Sept 2011 on, or motorcycle from Sept 2010 on",
      },
    },
  },
  fuel: {
    title: "Fuel",
    caption: "Estimate per litre",
    method: "The median of the prices that stations report.",
    region: "Region",
    noStations:
      "{{commune}} has no stations with current prices, so this shows its region: {{region}}.",
    regionalPrice: "The region's price, since {{commune}} has none.",
    noPrice: "No data",
    cheapest: "Cheapest nearby",
    noneNearby: "No nearby station reports this fuel.",
    station: "Fuel station",
    selfService: "Self-service",
    reported: "Reported {{age}}",
    directionsHint: "Opens directions in your map app",
    names: {
      93: "Gasoline 93",
      95: "Gasoline 95",
      97: "Gasoline 97",
      diesel: "Diesel",
      kerosene: "Kerosene",
    },
    shortNames: {
      93: "93",
      95: "95",
      97: "97",
      diesel: "Diesel",
      kerosene: "Kerosene",
    },
  },
  traffic: {
    title: "Traffic",
    emptyTitle: "No reports right now",
    emptyText: "The sources list no incidents. There may still be congestion.",
    showMore: "Show {{count}} more",
    showLess: "Show less",
    untitled: "Traffic notice",
    titles: {
      incident: "{{place}}",
      roadwork: "Roadworks: {{place}}",
      bus_detour: "Bus detour: {{place}}",
      road_closure: "Road closed: {{place}}",
      road_damage: "{{place}}",
    },
  },
};
