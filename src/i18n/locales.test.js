import * as en from "./locales/en";
import * as es from "./locales/es";

/** Returns the placeholders of every text, by key path. */
function listPlaceholders(value, path = "") {
  if (typeof value === "string") {
    return { [path]: [...new Set(value.match(/{{\w+}}/g))].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(value).map(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`),
    ),
  );
}

test("both languages have the same keys", () => {
  const [spanishKeys, englishKeys] = [es, en].map((locale) =>
    Object.keys(listPlaceholders(locale)).sort(),
  );

  expect(englishKeys).toEqual(spanishKeys);
});

test("both languages use the same placeholders", () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(es));
});

test("no error code is translated in two subjects", () => {
  const codes = Object.values(es).flatMap((subject) =>
    Object.keys(subject.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
