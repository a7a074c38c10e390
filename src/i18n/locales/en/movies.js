export default {
  tileTitle: "Now showing",
  chooseCity: "Pick a city",
  chooseCinema: "Pick a cinema",
  changeCity: "{{name}}. Change city",
  changeCinemaHint: "Changes the cinema",
  cinemaCount_one: "{{count}} cinema",
  cinemaCount_other: "{{count}} cinemas",
  distance: "{{distance}} km away",
  runtime: "{{hours}} h {{minutes}} min",
  tickets: "Tickets at cinemark.cl",
  ratings: {
    TE: "All ages",
    "TE+7": "Ages 7+",
    MA14: "Ages 14+",
    MA18: "Ages 18+",
  },
  languages: {
    subtitulada: "Subtitled in Spanish",
    doblada: "Dubbed in Spanish",
    castellano: "In Spanish",
    espanol: "In Spanish",
  },
  noCinema: {
    title: "No Cinemark in {{name}}",
    text: "We only have this chain's listings.",
    nearest: "The nearest Cinemark is in {{name}}, {{distance}} km away.",
    action: "See listings for {{name}}",
  },
  noShowtimes: {
    title: "No showtimes left",
    text: "Cinemark hasn't published the next days yet. Listings change on Thursdays.",
  },
};
