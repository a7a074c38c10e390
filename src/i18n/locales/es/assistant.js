export default {
  inputLabel: "Pregunta para el asistente",
  placeholder: "Pregúntale a Altiro…",
  send: "Enviar pregunta",
  counter: "{{length}}/{{limit}}",
  tooLong: "Acorta la pregunta: {{length}}/{{limit}}",
  pending: "Revisando los datos…",
  closeAnswer: "Cerrar respuesta",
  offline: {
    placeholder: "Conéctate para preguntar",
    title: "¿Una emergencia?",
    text: "Teléfonos y qué hacer, sin conexión",
  },
  suggestions: {
    earthquake: "¿Tembló recién?",
    rain: "¿Llueve mañana?",
    pharmacy: "Farmacia de turno",
    subway: "¿Cómo está el Metro?",
    restriction: "Restricción de hoy",
    dollar: "Precio del dólar",
    fuel: "Bencina más barata",
  },
  screenInCity: "{{label}} en {{city}}",
  screens: {
    earthquake: "Ver sismos",
    weather: "Ver el clima",
    fuel: "Ver precios",
    subway: "Ver el Metro",
    restriction: "Ver restricción",
    traffic: "Ver tránsito",
    pharmacy: "Ver farmacias",
    movies: "Ver cartelera",
    indicators: "Ver indicadores",
    news: "Ver noticias",
    emergency: "Guía de seguridad",
  },
  summary: {
    title: "Resumen del día",
    open: "Ver el resumen completo",
    description: "Altiro lo prepara cada mañana a las 07:00. Solo informativo.",
    stories: "Lo más cubierto",
    outlets: "En {{count}} medios",
    earthquakes: "Sismos destacados",
    indicators: "Indicadores",
  },
  errors: {
    question_limit:
      "Ya hiciste tus 20 preguntas de hoy. Se renuevan: {{resetTime}}.",
    question_address_limit:
      "Tu red llegó al límite diario de preguntas. Se renueva: {{resetTime}}.",
    answer_failed:
      "No pude responder. Inténtalo de nuevo: esta pregunta no cuenta en tu límite.",
  },
};
