export default function BlockedUsers() {
  return null;
}
