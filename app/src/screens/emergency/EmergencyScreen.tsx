export function EmergencyScreen() {
  return null;
}
