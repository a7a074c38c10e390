export default {
  unofficial: "Altiro no es una app oficial",
  notAnAlert:
    "Pueden llegar tarde o tener errores: en una emergencia sigue a SENAPRED y las alertas SAE de tu teléfono.",
  statuses: {
    available: "Al día",
    standby: "De respaldo",
    unavailable: "No disponible",
  },
  names: {
    earthquakes: "Sismos",
    weather: "Clima",
    fuel: "Combustibles",
    subway: "Metro",
    restrictions: "Restricción vehicular",
    traffic: "Tránsito",
    pharmacies: "Farmacias de turno",
    indicators: "Indicadores",
    movies: "Cine",
    news: "Noticias",
    communes: "Comunas",
  },
};
