const WHITE = "#ffffff";

/** Each line's hue, darkened where its label needs it to reach 4.5:1. */
export const subwayColors = {
  L1: { fill: "#d71f2b", text: WHITE },
  L2: { fill: "#f2a900", text: "#1b1b1b" },
  L3: { fill: "#7a4022", text: WHITE },
  L4: { fill: "#34409e", text: WHITE },
  L4A: { fill: "#0878bf", text: WHITE },
  L5: { fill: "#00835a", text: WHITE },
  L6: { fill: "#92278f", text: WHITE },
};
