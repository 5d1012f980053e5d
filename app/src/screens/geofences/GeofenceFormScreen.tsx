export function GeofenceFormScreen() {
  return null;
}
