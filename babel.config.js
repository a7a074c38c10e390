const path = require("node:path");

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [
      ["module-resolver", { alias: { "~": path.join(__dirname, "src") } }],
    ],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
