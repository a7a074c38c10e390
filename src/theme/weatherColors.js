/** Two stops per sky. White text has at least 4.5:1 contrast on each. */
export const skyGradients = {
  light: {
    clear: ["#1459b8", "#1477cc"],
    partlyCloudy: ["#3049c0", "#1971c2"],
    overcast: ["#41587a", "#5a7396"],
    rain: ["#24436b", "#3b6c94"],
    snow: ["#39589a", "#4f76ad"],
    storm: ["#2c2858", "#554a8c"],
    clearNight: ["#111c4a", "#30408f"],
    cloudyNight: ["#1a2540", "#39496b"],
  },
  dark: {
    clear: ["#12407f", "#135a9c"],
    partlyCloudy: ["#23307c", "#12508c"],
    overcast: ["#2b3b54", "#41556f"],
    rain: ["#19304d", "#2a506f"],
    snow: ["#283f6e", "#3a5882"],
    storm: ["#221f45", "#40386b"],
    clearNight: ["#131d47", "#273473"],
    cloudyNight: ["#19233b", "#2e3c58"],
  },
};

export const weatherColors = {
  sun: "#ffd43b",
  moon: "#fff3bf",
  cloud: "#ffffff",
  distantCloud: "#b8c9e0",
  rain: "#a5d8ff",
  divider: "rgba(255, 255, 255, 0.25)",
};

/** The colour of a temperature, as `[celsius, colour]` stops. */
export const temperatureScale = [
  [-5, "#5c7cfa"],
  [4, "#4dabf7"],
  [11, "#38d9a9"],
  [18, "#fcc419"],
  [26, "#ff922b"],
  [35, "#f03e3e"],
];
