/** Returns the link that opens directions in the map app of `platform`, by address if needed. */
export function buildDirectionsUrl(
  { lat, lng, address, communeName },
  platform,
) {
  const destination = encodeURIComponent(
    lat === null ? `${address}, ${communeName}, Chile` : `${lat},${lng}`,
  );
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
