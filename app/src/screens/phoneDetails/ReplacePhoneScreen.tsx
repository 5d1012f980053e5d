export function ReplacePhoneScreen() {
  return null;
}
