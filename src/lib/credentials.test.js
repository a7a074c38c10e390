import { extractCode, isEmail, normalizeEmail } from "./credentials";

test.each([
  ["12", "12"],
  ["123456", "123456"],
  [" 123 456\n", "123456"],
  ["123-456", "123456"],
  ["Tu código es 123456. Vence en 10 minutos.", "123456"],
  ["98123456", "123456"],
  ["abc", ""],
])("extractCode(%j) returns %j", (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test("normalizeEmail removes spaces and capitals", () => {
  expect(normalizeEmail(" Camila@Example. cl ")).toBe("camila@example.cl");
});

test.each([
  ["camila+altiro@correo.example.cl ", true],
  ["camila@example", false],
  ["camila.example.cl", false],
  ["camila@@example.cl", false],
  ["", false],
])("isEmail(%j) returns %j", (text, expected) => {
  expect(isEmail(text)).toBe(expected);
});
