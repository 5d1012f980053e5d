export function PhoneDetailsScreen() {
  return null;
}
