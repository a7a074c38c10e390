export default {
  title: "On-duty pharmacies",
  tileTitle: "On-duty pharmacy",
  nearest: "Nearest",
  views: { list: "List", map: "Map" },
  hours: {
    permanent: "Open 24 hours",
    open: "Open until {{closes}}",
    openUntilTomorrow: "Open until {{closes}} tomorrow",
    closingSoon: "Closes soon, at {{closes}}",
    later: "Opens at {{opens}}, until {{closes}}",
    laterDay: "Opens {{day}}, {{opens}} to {{closes}}",
    unconfirmed: "On duty, hours not confirmed",
  },
  directions: "Directions",
  directionsLabel: "Directions to {{name}}",
  directionsHint: "Opens the route in your map app",
  call: "Call",
  callLabel: "Call {{name}}",
  scope: {
    local:
      "These are in {{name}}. With your location you will see the nearest ones and how far they are.",
    noneOnDuty:
      "{{name}} has no pharmacy on duty now. These are in the nearest communes.",
    noneOpen:
      "{{name}} has no on-duty pharmacy open now. We added those in the nearest communes.",
  },
  map: {
    cluster: "{{count}} pharmacies. Zoom in",
    unlocated: "The list has {{count}} more without a map position",
  },
  empty: {
    title: "No current shifts",
    text: "The shifts we know of have ended, and the new ones haven't arrived yet.",
    action: "Open the ministry's map",
  },
  advice: "Shifts can change. If you can, call before you go.",
};
