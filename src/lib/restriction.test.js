import {
  buildEpisode,
  buildInactiveDay,
  buildRestrictionDay,
} from "~/testing/factories/transport";

import { getVerdict } from "./restriction";

test.each([
  ["catalytic", 0, "restricted"],
  ["catalytic", 2, "unrestricted"],
  ["nonCatalytic", 2, "restricted"],
  ["nonCatalytic", 9, "restrictedInsideRing"],
  ["exempt", 0, "unrestricted"],
])("a %s plate ending in %i is %s on a weekday", (group, digit, expected) => {
  expect(getVerdict(buildRestrictionDay(), { group, digit })).toBe(expected);
});

test.each([
  ["nonCatalytic", "alerta", "unrestricted"],
  ["nonCatalytic", "preemergencia", "possiblyRestricted"],
  ["catalytic", "preemergencia", "unrestricted"],
  ["catalytic", "emergencia", "possiblyRestricted"],
])("a %s vehicle in a weekend %s is %s", (group, level, expected) => {
  const day = buildInactiveDay({ episode: buildEpisode(level) });

  expect(getVerdict(day, { group, digit: 5 })).toBe(expected);
});

test("gives no verdict without a published calendar", () => {
  const day = buildInactiveDay({ state: "not_published" });

  expect(getVerdict(day, { group: "catalytic", digit: 5 })).toBeNull();
});
