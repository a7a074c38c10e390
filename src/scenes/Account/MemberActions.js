export default function MemberActions() {
  return null;
}
