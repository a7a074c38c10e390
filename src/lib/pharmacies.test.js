import { NOW } from "~/testing/factories/common";
import { buildPharmacy } from "~/testing/factories/pharmacies";

import { arrangePharmacies } from "./pharmacies";

const POSITION = { lat: -33.45, lng: -70.6 };
const EVENING = "2026-07-14T18:00:00-04:00";

function listIds(rows, { position = null, now = NOW } = {}) {
  return arrangePharmacies(rows.map(buildPharmacy), {
    position,
    communeCode: "13120",
    now: Date.parse(now),
  }).map(({ id }) => id);
}

test("open pharmacies come first, by distance", () => {
  const rows = [
    { id: "later", lat: -33.45, opensAt: EVENING },
    { id: "unlocated", lat: null, lng: null },
    { id: "far", lat: -33.48 },
    { id: "near", lat: -33.46 },
  ];

  expect(listIds(rows, { position: POSITION })).toEqual([
    "near",
    "far",
    "unlocated",
    "later",
  ]);
});

test("at 03:00 only overnight and 24-hour rows of yesterday's cache remain", () => {
  const rows = [
    { id: "daytime" },
    { id: "overnight", closesAt: "2026-07-15T08:59:00-04:00" },
    { id: "permanent", schedule: "permanent", opensAt: null, closesAt: null },
  ];

  expect(listIds(rows, { now: "2026-07-15T03:00:00-04:00" })).toEqual([
    "overnight",
    "permanent",
  ]);
});

test("without a position, only the commune is listed", () => {
  const rows = [{ id: "neighbour", commune: "13123" }, { id: "local" }];

  expect(listIds(rows)).toEqual(["local"]);
});

test("without a position, neighbours are listed while the commune is closed", () => {
  const rows = [
    { id: "local", opensAt: EVENING },
    { id: "neighbour", commune: "13123" },
  ];

  expect(listIds(rows)).toEqual(["neighbour", "local"]);
});
