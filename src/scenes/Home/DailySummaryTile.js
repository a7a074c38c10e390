export default function DailySummaryTile() {
  return null;
}
