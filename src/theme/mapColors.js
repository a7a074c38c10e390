export const lightMapColors = {
  water: "#d0e7fb",
  land: "#ffffff",
  border: "#b9c7d8",
};

export const darkMapColors = {
  water: "#0f2740",
  land: "#223044",
  border: "#465b78",
};
