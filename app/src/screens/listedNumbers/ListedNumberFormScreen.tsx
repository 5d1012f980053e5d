export function ListedNumberFormScreen() {
  return null;
}
