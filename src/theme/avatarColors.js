export const AVATAR_TEXT_COLOR = "#ffffff";

/** Each fill has a contrast of at least 4.5:1 with the text colour. */
export const AVATAR_FILLS = [
  "#5f3dc4",
  "#0b7285",
  "#c2255c",
  "#237032",
  "#b8400c",
  "#364fc7",
  "#9c36b5",
  "#087f5b",
];
