const GROUP_SEPARATORS = { es: ".", en: "," };

// Thousands groups with one separator, then optional decimals after the other one.
const GROUPED_AMOUNT =
  /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
// `1.200` and `1,200` are a thousand in one language and a decimal in the other.
const AMBIGUOUS_AMOUNT = /^\d{1,3}([.,])\d{3}$/;

/** Returns the number that `text` means in `language`, or null when it is not an amount. */
export default function parseAmount(text, language) {
  const amount = text.replace(/[\s$]/g, "");
  const ambiguousSeparator = AMBIGUOUS_AMOUNT.exec(amount)?.[1];
  const canBeGrouped =
    !ambiguousSeparator || ambiguousSeparator === GROUP_SEPARATORS[language];

  const grouped = canBeGrouped && GROUPED_AMOUNT.exec(amount);
  if (grouped) {
    return Number(`${grouped[1].replace(/[.,]/g, "")}.${grouped[3] ?? ""}`);
  }
  const plain = /\d/.test(amount) && PLAIN_AMOUNT.exec(amount);
  return plain ? Number(`${plain[1]}.${plain[2] ?? ""}`) : null;
}
