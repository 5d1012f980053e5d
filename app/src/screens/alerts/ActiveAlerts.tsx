export function ActiveAlerts() {
  return null;
}
