export default function AskBox() {
  return null;
}
