export default {
  title: "Sismos",
  latest: "Último sismo",
  pinned: "Sismo fuerte en tu zona",
  coastAdvice:
    "Si estás en la costa y te costó mantenerte en pie, evacúa a un lugar alto sin esperar una alerta.",
  whatToDo: "Qué hacer ahora",
  eventTitle: "Sismo de magnitud {{magnitude}}",
  depth: "{{depth}}\u00a0km de profundidad",
  fromYou: "a\u00a0{{distance}}\u00a0km de ti",
  fromCity: "a\u00a0{{distance}}\u00a0km de {{city}}",
  filters: {
    all: "Todos",
    moderate: "4,0 o más",
    nearby: "Cerca de mí",
    felt: "Percibidos",
  },
  empty: {
    title: "Sin sismos que mostrar",
    all: "La fuente todavía no informa sismos.",
    moderate: "Ninguno de los últimos 50 llegó a magnitud 4,0.",
    nearby: "Ninguno de los últimos 50 ocurrió a menos de {{radius}}\u00a0km.",
    felt: "Ninguno de los últimos 50 se informó como percibido.",
    action: "Ver todos",
  },
  map: {
    expand: "Ampliar el mapa",
    collapse: "Volver a la lista",
    yourPosition: "Tu ubicación",
  },
  detail: {
    title: "Detalle del sismo",
    felt: "Percibido",
    time: "Hora local",
    depth: "Profundidad",
    magnitude: "Magnitud",
    epicenter: "Epicentro",
    directions: { north: "N", south: "S", east: "E", west: "O" },
    report: "Informe {{agency}}",
    credits: {
      csn: "Fuente: Centro Sismológico Nacional de la Universidad de Chile.",
      usgs: "Fuente: U.S. Geological Survey.",
    },
    revisable: "Los valores pueden corregirse en las primeras horas.",
    shareMessage:
      "{{title}}: {{place}}. {{date}}, {{time}}, a {{depth}}. Fuente: {{agency}} {{url}}",
  },
  notFound: {
    title: "No encontramos este sismo",
    text: "Puede que el enlace esté incompleto.",
    action: "Ver los últimos sismos",
  },
};
