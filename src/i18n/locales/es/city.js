export default {
  title: "Elige tu ciudad",
  search: "Buscar comuna",
  useLocation: "Usar mi ubicación",
  noMatch: {
    title: "No encontramos esa comuna",
    text: "Prueba con el nombre de la comuna o de la región.",
    action: "Ver todas",
  },
  failures: {
    denied:
      "Sin permiso de ubicación no podemos saber qué tienes cerca. Puedes elegir tu ciudad a mano.",
    blocked:
      "La ubicación está desactivada para Altiro. Actívala en los ajustes para ver distancias, o elige tu ciudad a mano.",
    servicesOff:
      "La ubicación del teléfono está apagada. Enciéndela o elige tu ciudad a mano.",
    unavailable:
      "No pudimos obtener tu ubicación. Inténtalo de nuevo o elige tu ciudad a mano.",
    outsideChile:
      "Parece que estás fuera de Chile. Elige la ciudad que quieres seguir.",
    offline: "Necesitamos conexión para saber en qué comuna estás.",
  },
};
