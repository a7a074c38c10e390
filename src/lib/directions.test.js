import { buildPharmacy } from "~/testing/factories/pharmacies";

import { buildDirectionsUrl } from "./directions";

test.each([
  ["ios", "https://maps.apple.com/?daddr=-33.454%2C-70.6"],
  [
    "android",
    "https://www.google.com/maps/dir/?api=1&destination=-33.454%2C-70.6",
  ],
])("directions on %s use its map app", (platform, expected) => {
  expect(buildDirectionsUrl(buildPharmacy(), platform)).toBe(expected);
});

test("directions use the address when there are no coordinates", () => {
  const pharmacy = buildPharmacy({
    lat: null,
    lng: null,
    address: "Prat #1 & 2",
  });

  const url = new URL(buildDirectionsUrl(pharmacy, "ios"));

  expect(url.searchParams.get("daddr")).toBe("Prat #1 & 2, Ñuñoa, Chile");
});
