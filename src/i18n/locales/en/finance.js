export default {
  tileTitle: "Indicators, in CLP",
  stale: "Out of date",
  names: { uf: "UF", dolar: "Dollar", utm: "UTM", clp: "Pesos" },
  descriptions: {
    uf: "Inflation-linked unit for rents and loans",
    dolar: "Official rate of the US dollar",
    utm: "Monthly unit for taxes and fines",
  },
  change: { up: "Up {{percent}}", down: "Down {{percent}}", none: "No change" },
  previous: "{{date}}: {{value}}",
  chart: "History of {{name}}: from {{first}} to {{last}}",
  converter: {
    title: "Converter",
    amount: "Amount",
    readAs: {
      uf: "{{amount}} UF in other units",
      utm: "{{amount}} UTM in other units",
      dolar: "USD {{amount}} in other units",
      clp: "CLP {{amount}} in other units",
    },
    problems: {
      format: "Enter one number, such as 3.5 or 1,200.",
      tooLarge: "The largest amount is {{maximum}}.",
    },
  },
};
