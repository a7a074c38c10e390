module.exports = {
  name: "Altiro",
  slug: "altiro",
  scheme: "altiro",
  platforms: ["ios", "android"],
};
