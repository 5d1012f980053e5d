export function CaregiversScreen() {
  return null;
}
