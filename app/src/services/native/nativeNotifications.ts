import type { Notifications } from '../notifications';

export const nativeNotifications: Notifications = {};
