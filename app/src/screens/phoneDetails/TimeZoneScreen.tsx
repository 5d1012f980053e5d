export function TimeZoneScreen() {
  return null;
}
