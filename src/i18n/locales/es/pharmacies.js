export default {
  title: "Farmacias de turno",
  tileTitle: "Farmacia de turno",
  nearest: "La más cercana",
  views: { list: "Lista", map: "Mapa" },
  hours: {
    permanent: "Abierta 24 horas",
    open: "Abierta hasta las {{closes}}",
    openUntilTomorrow: "Abierta hasta mañana a las {{closes}}",
    closingSoon: "Cierra pronto, a las {{closes}}",
    later: "Abre a las {{opens}}, hasta las {{closes}}",
    laterDay: "Abre el {{day}} de {{opens}} a {{closes}}",
    unconfirmed: "De turno, horario sin confirmar",
  },
  directions: "Cómo llegar",
  directionsLabel: "Cómo llegar a {{name}}",
  directionsHint: "Abre la ruta en tu app de mapas",
  call: "Llamar",
  callLabel: "Llamar a {{name}}",
  scope: {
    local:
      "Estas son las de {{name}}. Con tu ubicación verás las más cercanas y a qué distancia están.",
    noneOnDuty:
      "{{name}} no tiene farmacias de turno ahora. Estas son de comunas cercanas.",
    noneOpen:
      "{{name}} no tiene una farmacia de turno abierta ahora. Agregamos otras de comunas cercanas.",
  },
  map: {
    cluster: "{{count}} farmacias. Acercar",
    unlocated: "Hay {{count}} más en la lista, sin ubicación en el mapa",
  },
  empty: {
    title: "Sin turnos vigentes",
    text: "Los turnos que conocemos ya terminaron y aún no recibimos los nuevos.",
    action: "Ver el mapa del Minsal",
  },
  advice: "Los turnos pueden cambiar. Si puedes, llama antes de ir.",
};
