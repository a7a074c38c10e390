export default {
  title: "Account",
  language: "Language",
  preferences: "Preferences",
  information: "Information",
  cityPicked: "The city you picked",
  cityDetected: "From your location",
  notifications: "Notifications",
  notificationsHint: "Choose which alerts you get",
};
