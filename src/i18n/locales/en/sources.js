export default {
  unofficial: "Altiro is not an official app",
  notAnAlert:
    "It can be late or wrong: in an emergency follow SENAPRED and the SAE alerts on your phone.",
  statuses: {
    available: "Up to date",
    standby: "Backup",
    unavailable: "Unavailable",
  },
  names: {
    earthquakes: "Earthquakes",
    weather: "Weather",
    fuel: "Fuel",
    subway: "Metro",
    restrictions: "Driving restriction",
    traffic: "Traffic",
    pharmacies: "On-duty pharmacies",
    indicators: "Indicators",
    movies: "Movies",
    news: "News",
    communes: "Communes",
  },
};
