export function ImportContactsScreen() {
  return null;
}
