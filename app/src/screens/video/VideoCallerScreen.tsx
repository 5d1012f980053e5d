export function VideoCallerScreen() {
  return null;
}
