export function GeofencesScreen() {
  return null;
}
