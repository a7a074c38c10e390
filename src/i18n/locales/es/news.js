export default {
  tileTitle: "Titulares",
  tileCaption: "Nacional",
  seeAll: "Ver todas las noticias",
  top: "Lo más importante",
  latest: "Lo último",
  outletCount: "En {{count}} medios",
  empty: {
    title: "Sin titulares por ahora",
    text: "Los medios no han publicado noticias nacionales recientes.",
  },
  article: {
    openInBrowser: "Abrir en el navegador",
    failed: "No pudimos abrir la noticia",
    failedText: "Revisa tu conexión, o ábrela en tu navegador.",
  },
};
