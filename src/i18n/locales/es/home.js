export default {
  changeCity: "{{name}}. Cambiar de ciudad",
  safety: "Qué hacer en un sismo",
  sources: "Fuentes y aviso legal",
  explore: {
    title: "Actualidad",
    finance: "Finanzas",
    news: "Noticias",
    movies: "Cine",
  },
};
