export function ScreeningNotices() {
  return null;
}
