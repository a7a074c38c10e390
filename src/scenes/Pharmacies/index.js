export default function Pharmacies() {
  return null;
}
