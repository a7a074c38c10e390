/** For drawn posters. White text is legible on `ground`. */
export const posterPalettes = [
  { sky: ["#1c2a6b", "#e8590c"], disc: "#ffe066", ground: "#141a3c" },
  { sky: ["#0b7285", "#96f2d7"], disc: "#fff9db", ground: "#08403f" },
  { sky: ["#10143a", "#5f3dc4"], disc: "#d0bfff", ground: "#0c0e29" },
  { sky: ["#495057", "#ced4da"], disc: "#f8f9fa", ground: "#212529" },
  { sky: ["#d6336c", "#ffc078"], disc: "#fff4e6", ground: "#5c1339" },
  { sky: ["#1864ab", "#a5d8ff"], disc: "#ffffff", ground: "#0f2c4d" },
  { sky: ["#3d0c11", "#c92a2a"], disc: "#ffc9c9", ground: "#1f0709" },
];
