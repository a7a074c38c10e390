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
  previous: "{{date}}: {{value}}",
  chart: "Historial de {{name}}: de {{first}} a {{last}}",
  converter: {
    title: "Conversor",
    amount: "Monto",
    readAs: {
      uf: "{{amount}} UF en otras unidades",
      utm: "{{amount}} UTM en otras unidades",
      dolar: "US${{amount}} en otras unidades",
      clp: "${{amount}} en otras unidades",
    },
    problems: {
      format: "Escribe solo un número, como 3,5 o 1.200.",
      tooLarge: "El monto máximo es {{maximum}}.",
    },
  },
};
