export default function WebView() {
  return null;
}
