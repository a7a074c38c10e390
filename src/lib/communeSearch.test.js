import { buildCommune } from "~/testing/factories/common";

import { searchCommunes } from "./communeSearch";

const COMMUNES = [
  buildCommune({ name: "Ñuñoa" }),
  buildCommune({ name: "Talcahuano", regionName: "Biobío", population: 300 }),
  buildCommune({ name: "Talca", regionName: "Maule", population: 200 }),
  buildCommune({ name: "Viña del Mar", regionName: "Valparaíso" }),
  buildCommune({
    name: "Isla de Pascua",
    aliases: ["Rapa Nui"],
    regionName: "Valparaíso",
  }),
];

function searchNames(text) {
  return searchCommunes(COMMUNES, text).map((commune) => commune.name);
}

test.each([
  ["nunoa", "Ñuñoa"],
  ["  VINA  del mar ", "Viña del Mar"],
  ["rapanui", "Isla de Pascua"],
  ["maule", "Talca"],
])("%j finds %s", (text, expected) => {
  expect(searchNames(text)).toEqual([expected]);
});

test("an exact name precedes a larger city that starts with it", () => {
  expect(searchNames("talca")).toEqual(["Talca", "Talcahuano"]);
});
