module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // The alias is relative: Metro's cache is shared between checkouts, so it must hold no absolute path.
    plugins: [["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
