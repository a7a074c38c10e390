export default function Compose() {
  return null;
}
