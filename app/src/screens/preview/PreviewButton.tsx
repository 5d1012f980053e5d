export function PreviewButton(_props: { phoneId: string }) {
  return null;
}
