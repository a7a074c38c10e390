import { foldText } from "./text";

function buildSearchKey(text) {
  return foldText(text).replace(/[^a-z0-9]/g, "");
}

/** Returns 0 for an exact name, 1 for a prefix, 2 for a substring, 3 for the region, else null. */
function rankCommune(commune, searchKey) {
  const nameKeys = [commune.name, ...commune.aliases].map(buildSearchKey);
  const matches = [
    nameKeys.includes(searchKey),
    nameKeys.some((key) => key.startsWith(searchKey)),
    nameKeys.some((key) => key.includes(searchKey)),
    buildSearchKey(commune.regionName).includes(searchKey),
  ];
  return matches.includes(true) ? matches.indexOf(true) : null;
}

/** Filters by name, alias or region, ignoring case, accents and spaces. Larger cities come first. */
export function searchCommunes(communes, text) {
  const searchKey = buildSearchKey(text);
  return communes
    .map((commune) => ({ commune, rank: rankCommune(commune, searchKey) }))
    .filter(({ rank }) => rank !== null)
    .sort(
      (a, b) => a.rank - b.rank || b.commune.population - a.commune.population,
    )
    .map(({ commune }) => commune);
}
