export function InvitesScreen() {
  return null;
}
