export default {
  title: "Pick your city",
  search: "Search city or commune",
  useLocation: "Use my location",
  noMatch: {
    title: "We did not find that city",
    text: "Try the name of the commune or of its region.",
    action: "Show all",
  },
  failures: {
    denied:
      "Without location permission we cannot tell what is near you. You can pick your city yourself.",
    blocked:
      "Location is turned off for Altiro. Turn it on in settings to see distances, or pick your city yourself.",
    servicesOff:
      "Your phone's location is off. Turn it on, or pick your city yourself.",
    unavailable:
      "We could not get your location. Try again, or pick your city yourself.",
    outsideChile:
      "You seem to be outside Chile. Pick the city you want to follow.",
    offline: "We need a connection to tell which city you are in.",
  },
};
