import type { PushTokenRequest } from '@/api/types';

/** The ids of the Android channels. A push relay sends the same ids. */
type NotificationChannelId = 'emergency' | 'alerts';

export interface LocalNotification {
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifications {
  /** Creates or renames the channels, and lets notifications appear while the app is open. */
  configurePresentation(channelNames: Record<NotificationChannelId, string>): Promise<void>;
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Resolves with null if FCM or APNs is unreachable, or is not configured in this build. */
  getPushToken(): Promise<PushTokenRequest | null>;
  /** Reports each new token. Returns the function that unsubscribes. */
  subscribeToPushToken(listener: (pushToken: PushTokenRequest) => void): () => void;
  /**
   * Reports the unvalidated data of each pressed notification once, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToPresses(listener: (data: unknown) => void): () => void;
  /** Never rejects. */
  dismissAllNotifications(): Promise<void>;
  /**
   * Dismisses those whose data names `phoneId`. Android does not expose the data of a push that
   * FCM displayed while the app was in the background, so such a push stays. Never rejects.
   */
  dismissPhoneNotifications(phoneId: string): Promise<void>;
  /** Dismisses the delivered notifications and invalidates the push token. Never rejects. */
  unregisterDevice(): Promise<void>;
}
