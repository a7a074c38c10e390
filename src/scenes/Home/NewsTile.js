export default function NewsTile() {
  return null;
}
