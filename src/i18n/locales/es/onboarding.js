export default {
  tagline: "Lo que pasa en Chile, al\u00a0tiro.",
  location: {
    title: "¿Dónde estás?",
    text: "Así te mostramos lo que tienes cerca.",
    pickCity: "Elegir mi ciudad",
  },
  entry: {
    title: "Todo listo",
    text: "Te mostraremos lo que pasa en {{name}}.",
    guest: "Continuar como invitado",
    signIn: "Iniciar sesión",
  },
  benefits: {
    alerts: { title: "Sismos y clima", text: "Te avisamos cuando importa" },
    services: {
      title: "Farmacias, Metro y bencina",
      text: "Lo que necesitas, cerca de ti",
    },
    community: { title: "Tu barrio", text: "Publicaciones que duran 24 horas" },
    weather: {
      title: "El clima de tu comuna",
      text: "Se actualiza cuando viajas",
    },
    distance: {
      title: "Distancias reales",
      text: "A la farmacia de turno y a cada sismo",
    },
    privacy: {
      title: "Solo con la app abierta",
      text: "Nunca guardamos tu ubicación exacta",
    },
    guest: {
      title: "Sin cuenta",
      text: "Toda la información, las alertas y el asistente",
    },
    member: {
      title: "Con tu correo",
      text: "Además publicas, respondes y sigues a tus vecinos",
    },
  },
};
