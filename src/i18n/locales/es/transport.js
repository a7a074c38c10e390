export default {
  subway: {
    title: "Metro de Santiago",
    tileTitle: "Metro",
    line: "Línea {{number}}",
    allNormal: "Todo normal",
    closedForNight: "Cerrado",
    opensToday: "Abre hoy a las {{time}}",
    opensTomorrow: "Abre mañana a las {{time}}",
    hours: "Horario habitual de hoy: {{start}} a {{end}}",
    states: {
      normal: "Normal",
      delayed: "Con retraso",
      partial: "Servicio parcial",
      closed: "Interrumpida",
      unknown: "Sin confirmar",
    },
    summaries: {
      delayed: "{{line}} con retraso",
      partial: "{{line}} parcial",
      closed: "{{line}} interrumpida",
      unknown: "{{line}} sin confirmar",
    },
    stations: {
      closed_one: "Estación cerrada:",
      closed_other: "Estaciones cerradas:",
      entrances_closed: "Accesos cerrados:",
      interchange_closed: "Sin combinación:",
      unknown: "Sin confirmar:",
    },
  },
  restriction: {
    title: "Restricción vehicular",
    groups: { catalytic: "Con sello verde", nonCatalytic: "Sin sello verde" },
    rules:
      "Con sello verde: solo autos inscritos antes de sept. de 2011.\nSin sello verde: todos los dígitos dentro del anillo Américo Vespucio.",
    credit: "Fuente: {{credit}}",
    ended: "Ya terminó",
    expired: "Conéctate para ver la restricción de hoy.",
    episodesUnavailable:
      "No pudimos revisar si hay un episodio ambiental, que podría sumar dígitos.",
    states: {
      unrestricted: "Sin restricción por ser fin de semana.",
      holiday: "Sin restricción por ser feriado.",
      episodeOnly: "Solo rige la restricción del episodio ambiental.",
      out_of_season:
        "Fuera de temporada. La restricción rige de mayo a agosto.",
      not_published:
        "Aún no tenemos el calendario oficial de este año. Revisa los dígitos en mtt.gob.cl.",
    },
    alerts: {
      restricted: "{{day}} te toca restricción",
      restrictedInsideRing: "{{day}} te toca restricción dentro de Vespucio",
      possiblyRestricted: "{{day}} podría tocarte restricción",
    },
    verdicts: {
      restricted: "Te toca",
      restrictedInsideRing: "Te toca dentro de Vespucio",
      possiblyRestricted: "Podría tocarte",
      unrestricted: "No te toca",
    },
  },
  episodes: {
    alerta: {
      title: "Alerta ambiental",
      text: "No suele sumar dígitos. Revisa el aviso de Aire RM.",
    },
    preemergencia: {
      title: "Preemergencia ambiental",
      text: "Puede sumar dígitos sin sello verde, camionetas y vehículos de carga. Revisa el aviso de Aire RM.",
    },
    emergencia: {
      title: "Emergencia ambiental",
      text: "Puede sumar dígitos con y sin sello verde. Revisa el aviso de Aire RM.",
    },
  },
  vehicle: {
    title: "Tu vehículo",
    add: "¿Te toca a ti?",
    addHint:
      "Guarda tu dígito en este teléfono y lo verás en Inicio cuando te toque.",
    saved: "Tu patente termina en {{digit}}",
    digit: "Último dígito de la patente",
    group: "Tipo de vehículo",
    remove: "Quitar vehículo",
    groups: {
      catalytic: {
        title: "Con sello verde, antiguo",
        text: "Auto anterior a sept. de 2011, o moto de 2002 a ago. de 2010",
      },
      nonCatalytic: {
        title: "Sin sello verde",
        text: "Auto no catalítico, o moto anterior a 2002",
      },
      exempt: {
        title: "Con sello verde, más nuevo",
        text: "Auto desde sept. de 2011, o moto desde sept. de 2010",
      },
    },
  },
  fuel: {
    title: "Combustibles",
    caption: "Estimado por litro",
    method: "Mediana de los precios que informan las bencineras.",
    region: "Región",
    noStations:
      "{{commune}} no tiene bencineras con precios vigentes. Te mostramos su región: {{region}}.",
    regionalPrice: "Precio de la región, porque no hay en {{commune}}.",
    noPrice: "Sin dato",
    cheapest: "Las más baratas cerca",
    noneNearby: "Ninguna bencinera cercana informa este combustible.",
    station: "Bencinera",
    selfService: "Autoservicio",
    reported: "Informado {{age}}",
    directionsHint: "Abre cómo llegar en tu app de mapas",
    names: {
      93: "Gasolina 93",
      95: "Gasolina 95",
      97: "Gasolina 97",
      diesel: "Diésel",
      kerosene: "Parafina",
    },
    shortNames: {
      93: "93",
      95: "95",
      97: "97",
      diesel: "Diésel",
      kerosene: "Parafina",
    },
  },
  traffic: {
    title: "Tránsito",
    emptyTitle: "Sin reportes por ahora",
    emptyText: "Las fuentes no informan incidentes. Igual puede haber taco.",
    showMore: "Ver {{count}} más",
    showLess: "Ver menos",
    untitled: "Aviso de tránsito",
    titles: {
      incident: "{{place}}",
      roadwork: "Trabajos: {{place}}",
      bus_detour: "Desvío de micros: {{place}}",
      road_closure: "Camino cerrado: {{place}}",
      road_damage: "{{place}}",
    },
  },
};
