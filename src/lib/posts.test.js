import {
  countCharacters,
  formatCount,
  getExcerpt,
  hasMention,
  insertMention,
  splitMentions,
} from "./posts";

test.each([
  ["  hola  ", 4],
  ["🔥🔥", 2],
  ["🇨🇱", 2],
  ["a\r\nb", 3],
])("counts the code points of %j as the server does", (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each([
  ["@altiro ¿tembló?", true],
  ["¿@AlTiro, llueve?", true],
  ["Gracias @altiro.", true],
  ["escribe a hola@altiro.cl", false],
  ["@altiroteo", false],
])("detects a mention in %j: %s", (text, expected) => {
  expect(hasMention(text)).toBe(expected);
});

test("splits text around each mention without losing a character", () => {
  expect(splitMentions("Oye @altiro y @Altiro")).toEqual([
    "Oye ",
    "@altiro",
    " y ",
    "@Altiro",
    "",
  ]);
});

test.each([
  ["", "@altiro "],
  ["¿llueve?", "@altiro ¿llueve?"],
  ["Oye @Al", "Oye @altiro "],
  ["Oye @ana", "@altiro Oye @ana"],
])("inserts the handle into %j", (text, expected) => {
  expect(insertMention(text)).toBe(expected);
});

test("caps a count at 999+", () => {
  expect([999, 1000].map(formatCount)).toEqual(["999", "999+"]);
});

test("cuts a long text between words", () => {
  expect(getExcerpt("vecinos, ".repeat(55))).toBe(
    `${"vecinos, ".repeat(30)}vecinos`,
  );
});

test("cuts a text of many lines", () => {
  expect(getExcerpt("1\n2\n3\n4\n5\n6\n7")).toBe("1\n2\n3\n4\n5\n6");
});
