export default {
  title: "Elige tu ciudad",
  search: "Buscar comuna",
  useLocation: "Usar mi ubicación",
  pickHint: "Puedes elegir tu ciudad en la lista.",
  noMatch: {
    title: "No encontramos esa comuna",
    text: "Prueba con el nombre de la comuna o de la región.",
    action: "Ver todas",
  },
  failures: {
    denied: "Sin permiso de ubicación no podemos saber qué tienes cerca.",
    blocked:
      "La ubicación está desactivada para Altiro. Actívala en los ajustes.",
    servicesOff:
      "La ubicación del teléfono está apagada. Enciéndela e inténtalo de nuevo.",
    unavailable: "No pudimos obtener tu ubicación. Inténtalo de nuevo.",
    outsideChile: "Parece que estás fuera de Chile.",
    offline: "Necesitamos conexión para saber en qué comuna estás.",
  },
};
