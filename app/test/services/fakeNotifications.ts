import type { Notifications } from '@/services/notifications';

export function createFakeNotifications() {
  return {} satisfies Notifications;
}
