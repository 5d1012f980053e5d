export function CallHistoryScreen() {
  return null;
}
