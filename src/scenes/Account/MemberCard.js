export default function MemberCard() {
  return null;
}
