export function buildPharmacy(overrides) {
  return {
    id: "10",
    name: "Farmacia Plaza",
    address: "Av. Irarrázaval 3420",
    commune: "13120",
    communeName: "Ñuñoa",
    lat: -33.454,
    lng: -70.6,
    phone: "+56222345678",
    date: "2026-07-14",
    schedule: "shift",
    opens: "09:00",
    closes: "21:00",
    opensAt: "2026-07-14T09:00:00-04:00",
    closesAt: "2026-07-14T21:00:00-04:00",
    isOpen: true,
    ...overrides,
  };
}
