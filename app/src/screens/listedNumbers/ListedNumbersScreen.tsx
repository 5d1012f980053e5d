export function ListedNumbersScreen() {
  return null;
}
