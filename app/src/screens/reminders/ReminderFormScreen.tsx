export function ReminderFormScreen() {
  return null;
}
