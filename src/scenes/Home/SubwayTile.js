export default function SubwayTile() {
  return null;
}
