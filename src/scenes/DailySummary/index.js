export default function DailySummary() {
  return null;
}
