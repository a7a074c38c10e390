export default function Transport() {
  return null;
}
