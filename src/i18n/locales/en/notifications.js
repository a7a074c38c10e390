export default {
  kinds: {
    quake: { title: "Earthquakes", hint: "From the magnitude you choose" },
    dailyWeather: { title: "Daily weather", hint: "Every morning at 07:30" },
    extremeWeather: {
      title: "Extreme weather",
      hint: "Storms, rain, wind, cold and heat",
    },
    traffic: {
      title: "Santiago traffic",
      hint: "Subway and streets, up to 3 an hour",
      elsewhereHint: "Only while your city is in Santiago",
    },
    followed: {
      title: "People you follow",
      hint: "When they post something new",
      guestHint: "For when you sign in and follow someone",
    },
  },
  permission: {
    title: "Notifications are off",
    denied:
      "Altiro needs your permission to notify you. Until then, alerts only appear inside the app.",
    blocked:
      "Allow them in your phone's settings. Until then, alerts only appear inside the app.",
    allow: "Allow notifications",
  },
  settings: {
    title: "Notifications",
    weather: "Weather",
    city: "Your city",
    minMagnitude: "Minimum magnitude",
    radius: "Distance from {{city}}",
    radiusKm: "{{radiusKm}} km",
    anyDistance: "Any",
    unsent:
      "Your changes are saved on this phone. They will apply as soon as we can send them.",
    delayTitle: "Alerts can be late when the app is closed",
    delay:
      "They arrive at once while Altiro is open. When it is closed, your phone checks every 15 minutes or more, and you may only see them when you open it.",
    unofficial:
      "Altiro reports an earthquake after it happens. It does not replace the official alert (SAE) and does not report on tsunamis.",
  },
  invite: {
    title: "Want to know when it shakes?",
    text: "Get earthquakes, each morning's forecast and extreme weather. You choose which alerts.",
    accept: "Turn on alerts",
    dismiss: "Not now",
  },
  inbox: {
    title: "Alerts",
    settings: "Choose my alerts",
    unread: "New",
    unreadCount_one: "Alerts, {{count}} new",
    unreadCount_other: "Alerts, {{count}} new",
    emptyTitle: "No alerts yet",
    emptyText:
      "Earthquakes, weather and anything else you choose will be here, even if you miss the notification.",
    retention: "We keep your alerts for 7 days.",
  },
  deviceData: {
    action: "Delete my data",
    hint: "What we hold about this phone",
    title: "Delete this phone's data?",
    text: "We will erase your city, preferences, alerts and questions to the assistant from our server. You will get no notifications until you turn them on again.",
    done: "This phone's data was deleted.",
  },
};
