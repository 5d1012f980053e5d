export function RejectedCallMessageScreen() {
  return null;
}
