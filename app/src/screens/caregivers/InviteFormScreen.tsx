export function InviteFormScreen() {
  return null;
}
