export function LocationScreen() {
  return null;
}
