export function OpenInvitesBanner() {
  return null;
}
