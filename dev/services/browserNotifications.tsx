import { createRoot, type Root } from 'react-dom/client';

import { IconBox } from '@/components/IconBox';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LocalNotification, Notifications } from '@/services/notifications';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { browserPermissions } from './browserPermissions';

const BANNER_DURATION_MS = 6_000;
const TOKEN_STORAGE_KEY = 'pushToken';

const pressListeners = new Set<(data: unknown) => void>();
let bannerRoot: Root | undefined;
let bannerPhoneId: string | undefined;
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Imitates a phone: the newest notification covers the top of the screen for a few seconds. */
export const browserNotifications: Notifications = {
  configurePresentation: () => Promise.resolve(),

  async presentNotification(notification) {
    if ((await browserPermissions.getStatus('notifications')) !== 'granted') return;
    bannerRoot ??= createBannerRoot();
    bannerRoot.render(<NotificationBanner {...notification} />);
    bannerPhoneId = notification.data.phoneId;
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismissBanner, BANNER_DURATION_MS);
  },

  getPushToken() {
    const token = localStorage.getItem(TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
    return Promise.resolve({ platform: 'android', token });
  },

  subscribeToPushToken: () => () => undefined,

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },

  dismissAllNotifications: () => Promise.resolve(dismissBanner()),

  dismissPhoneNotifications(phoneId) {
    if (phoneId === bannerPhoneId) dismissBanner();
    return Promise.resolve();
  },

  unregisterDevice() {
    dismissBanner();
    localStorage.removeItem(TOKEN_STORAGE_KEY);
    return Promise.resolve();
  },
};

function createBannerRoot(): Root {
  const container = document.body.appendChild(document.createElement('section'));
  container.ariaLabel = 'System notifications';
  container.style.cssText = 'position: fixed; inset: 0 0 auto; z-index: 10000; display: grid';
  return createRoot(container);
}

function dismissBanner(): void {
  bannerRoot?.render(null);
}

function NotificationBanner({ title, body, channelId, data }: LocalNotification) {
  const styles = useStyles();
  function reportPress() {
    dismissBanner();
    pressListeners.forEach((listener) => listener(data));
  }
  return (
    <Touchable onPress={reportPress} style={styles.banner}>
      <IconBox icon="notifications" tone={channelId === 'emergency' ? 'danger' : 'primary'} />
      <Column grow gap="xxs">
        <Text variant="badge" color="textMuted">
          Kinline
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="detail">{body}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px -4px ${colors.scrim}`,
  },
}));
