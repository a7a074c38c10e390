export default function PharmacyTile() {
  return null;
}
