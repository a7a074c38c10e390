export default function MoviesTile() {
  return null;
}
