export default {
  tileTitle: "Indicadores",
  stale: "Desactualizado",
  names: { uf: "UF", dolar: "Dólar", utm: "UTM", clp: "Pesos" },
  descriptions: {
    uf: "Unidad de fomento",
    dolar: "Dólar observado",
    utm: "Unidad tributaria mensual",
  },
  change: {
    up: "Sube {{percent}}",
    down: "Baja {{percent}}",
    none: "Sin cambio",
  },
  previous: "Antes {{value}} · {{date}}",
  chart: "Historial de {{name}}: de {{first}} a {{last}}",
  converter: {
    title: "Conversor",
    amount: "Monto",
    readAs: "{{amount}} {{unit}} equivalen a",
    problems: {
      format: "Escribe solo un número, como 3,5 o 1.200.",
      tooLarge: "El monto máximo es {{maximum}}.",
    },
  },
};
