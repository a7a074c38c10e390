/** `altiro://posts/<id>` and the like. Main stays below a linked screen, so Back reaches Home. */
export const linking = {
  prefixes: ["altiro://"],
  config: {
    initialRouteName: "Main",
    screens: {
      Main: {
        initialRouteName: "Home",
        screens: {
          Home: "",
          Earthquakes: "earthquakes",
          Transport: "transport",
          Pharmacies: "pharmacies",
          Community: "community",
        },
      },
      EarthquakeDetail: "earthquakes/:id",
      Safety: "safety",
      Weather: "weather",
      Explore: "explore/:tab",
      DailySummary: "daily-summary",
      PostDetail: "posts/:id",
      Profile: "users/:id",
      Inbox: "inbox",
      Account: "account",
      CityPicker: "account/city",
      NotificationSettings: "account/notifications",
      BlockedUsers: "account/blocked",
      Sources: "sources",
      Moderation: "moderation",
    },
  },
};
