export function AlertChannelsScreen() {
  return null;
}
