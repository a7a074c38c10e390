export default {
  changeCity: "{{name}}. Change city",
  sources: "Sources & disclaimer",
  explore: {
    title: "Entertainment & Finance",
    finance: "Finance",
    news: "News",
    movies: "Movies",
  },
};
