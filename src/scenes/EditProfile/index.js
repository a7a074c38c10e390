export default function EditProfile() {
  return null;
}
