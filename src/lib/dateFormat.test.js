import { formatDateTime, formatTime } from "./dateFormat";

const OPTIONS = {
  now: Date.parse("2026-07-14T22:00:00-04:00"),
  language: "en",
  timeZone: "America/Santiago",
};

test("a time is shown in the given zone", () => {
  expect(formatTime("2026-07-14T13:05:00Z", "America/Punta_Arenas")).toBe(
    "10:05",
  );
});

test("the first hour of the day is 00", () => {
  expect(formatTime("2026-07-14T00:05:00-04:00", "America/Santiago")).toBe(
    "00:05",
  );
});

test("the first hour of the day is 00 when the engine formats it as 24", () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, "format", "get")
    .mockReturnValueOnce(() => "24:05");

  expect(formatTime("2026-07-14T00:05:00-04:00", "America/Santiago")).toBe(
    "00:05",
  );
});

test("a time on the local date has no date", () => {
  expect(formatDateTime("2026-07-14T09:12:00-04:00", OPTIONS)).toBe("09:12");
});

test("a time on another date has its date", () => {
  expect(formatDateTime("2026-07-13T23:50:00-04:00", OPTIONS)).toBe(
    "Jul 13, 23:50",
  );
});
