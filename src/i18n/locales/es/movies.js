export default {
  tileTitle: "En cartelera",
  chooseCity: "Elige una ciudad",
  chooseCinema: "Elige un cine",
  changeCity: "{{name}}. Cambiar de ciudad",
  changeCinemaHint: "Cambia de cine",
  cinemaCount_one: "{{count}} cine",
  cinemaCount_other: "{{count}} cines",
  distance: "a {{distance}} km",
  runtime: "{{hours}} h {{minutes}} min",
  tickets: "Entradas en cinemark.cl",
  ratings: {
    TE: "Todo espectador",
    "TE+7": "Mayores de 7",
    MA14: "Mayores de 14",
    MA18: "Mayores de 18",
  },
  languages: {
    subtitulada: "Subtitulada",
    doblada: "Doblada",
    castellano: "En español",
    espanol: "En español",
  },
  noCinema: {
    title: "No hay Cinemark en {{name}}",
    text: "Solo tenemos la cartelera de esa cadena.",
    nearest: "El Cinemark más cercano está en {{name}}, a {{distance}} km.",
    action: "Ver cartelera de {{name}}",
  },
  noShowtimes: {
    title: "No quedan funciones",
    text: "Cinemark aún no publica los próximos días. La cartelera cambia los jueves.",
  },
};
