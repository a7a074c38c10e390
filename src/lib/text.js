/** Returns `text` in lower case and without accents, for comparisons. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
