export default {
  changeCity: "{{name}}. Cambiar de ciudad",
  sources: "Fuentes y aviso legal",
  explore: {
    title: "Actualidad",
    finance: "Finanzas",
    news: "Noticias",
    movies: "Cine",
  },
};
