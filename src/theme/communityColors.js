/** The camera and the photo viewer are dark in both themes. */
export const photoColors = {
  background: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
  foreground: "#ffffff",
};

export const FLOATING_SHADOW = "0 4px 12px rgba(13, 20, 29, 0.3)";
