export default function DeviceDataRow() {
  return null;
}
