export default {
  changeCity: "{{name}}. Change city",
  safety: "What to do in an earthquake",
  sources: "Sources & disclaimer",
  explore: {
    title: "Entertainment & Finance",
    finance: "Finance",
    news: "News",
    movies: "Movies",
  },
};
