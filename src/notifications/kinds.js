/**
 * Each kind of alert, by the name of its preference, which is also its Android channel id.
 * `queryPaths` are the cached responses that such an alert makes stale.
 */
export const ALERT_KINDS = {
  quake: {
    icon: "pulse",
    tone: "high",
    isUrgent: true,
    queryPaths: ["/home", "/earthquakes"],
  },
  dailyWeather: {
    icon: "weather-sunset-up",
    tone: "info",
    isUrgent: false,
    queryPaths: ["/home", "/weather"],
  },
  extremeWeather: {
    icon: "weather-lightning-rainy",
    tone: "critical",
    isUrgent: true,
    queryPaths: ["/home", "/weather"],
  },
  traffic: {
    icon: "traffic-cone",
    tone: "warning",
    isUrgent: false,
    queryPaths: ["/home", "/subway", "/traffic-alerts"],
  },
  followed: {
    icon: "account-heart-outline",
    tone: "normal",
    isUrgent: false,
    queryPaths: [],
  },
};
