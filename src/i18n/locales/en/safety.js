export default {
  title: "Earthquake safety",
  summary: "What to do, and emergency numbers",
  notOfficial:
    "Altiro reports earthquakes minutes after they happen. It is not the official alert (SAE) and does not report on tsunamis: for that, follow SENAPRED.",
  call: "Call",
  callLabel: "Call {{number}}, {{service}}",
  services: { ambulance: "Ambulance", fire: "Fire", police: "Police" },
  safe: {
    action: "Tell others I am safe",
    message:
      "I am safe after the earthquake. Text me instead of calling, to keep the lines free.",
  },
  during: {
    title: "While it shakes",
    cover: {
      title: "Drop, cover and hold on",
      text: "Shelter under or beside sturdy furniture, away from windows and anything that can fall. Don't use the elevator.",
    },
    outdoors: {
      title: "If you are outdoors",
      text: "Move away from buildings, poles and power lines.",
    },
    driving: {
      title: "If you are driving",
      text: "Slow down and stop somewhere safe, clear of bridges and tunnels.",
    },
  },
  coast: {
    title: "If you are on the coast",
    evacuate: {
      title: "If it is hard to stand, evacuate",
      text: "Leave as soon as the shaking stops, without waiting for an alert. Also leave if it lasts long or the sea draws back.",
    },
    climb: {
      title: "Get 30 meters above the sea",
      text: "Walk along the evacuation routes, away from rivers and streams. If you can't, go up a building of 8 floors or more.",
    },
    wait: {
      title: "Don't return until you are told",
      text: "Several waves can arrive over hours. Wait for word from the authorities.",
    },
  },
  after: {
    title: "Afterwards",
    utilities: {
      title: "Shut off gas and electricity",
      text: "Use a flashlight. No candles or matches: there may be leaks.",
    },
    messages: {
      title: "Text instead of calling",
      text: "Keep the lines free for emergencies, and listen to the radio.",
    },
    aftershocks: {
      title: "Expect aftershocks",
      text: "Put on shoes and stay out of damaged buildings.",
    },
  },
  official: {
    title: "Official information",
    alerts: "Current SENAPRED alerts",
    preparation: "Get prepared with SENAPRED",
    needsConnection: "senapred.cl · Needs a connection",
  },
};
