export default function PostDetail() {
  return null;
}
