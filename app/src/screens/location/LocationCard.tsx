export function LocationCard() {
  return null;
}
