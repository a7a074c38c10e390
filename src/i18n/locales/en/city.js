export default {
  title: "Pick your city",
  search: "Search by name",
  useLocation: "Use my location",
  pickHint: "You can pick your city from the list.",
  noMatch: {
    title: "We didn't find that city",
    text: "Try the name of the commune or of its region.",
    action: "Show all",
  },
  failures: {
    denied: "Without location permission we can't tell what is near you.",
    blocked: "Location is turned off for Altiro. Turn it on in settings.",
    servicesOff: "Your phone's location is off. Turn it on and try again.",
    unavailable: "We couldn't get your location. Try again.",
    outsideChile: "You seem to be outside Chile.",
    offline: "We need a connection to tell which city you are in.",
  },
};
