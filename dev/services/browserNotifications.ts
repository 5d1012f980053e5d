import type { Notifications } from '@/services/notifications';

export const browserNotifications: Notifications = {};
