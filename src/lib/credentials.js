export const CODE_LENGTH = 6;

/** Removes the spaces and capitals that a phone's keyboard adds. */
export function normalizeEmail(text) {
  return text.replace(/\s/g, "").toLowerCase();
}

export function isEmail(text) {
  return /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(normalizeEmail(text));
}

/** Returns the code in typed or pasted `text`, such as `123 456` or a whole email. */
export function extractCode(text) {
  // The last match wins, since a paste goes after the digits that were already typed.
  const code = text.match(/\d{3}[\s-]?\d{3}(?!\d)/g)?.at(-1) ?? text;
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
