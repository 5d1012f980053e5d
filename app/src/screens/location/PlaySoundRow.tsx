export function PlaySoundRow() {
  return null;
}
