import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Banner } from './Banner';

type ToastType = 'success' | 'error' | 'info';

const APPEARANCES = {
  success: { tone: 'primary', icon: 'check-circle' },
  error: { tone: 'danger', icon: 'error' },
  info: { tone: 'info', icon: 'info' },
} as const;

const renderToast: ToastConfig[string] = ({ type, text1, isVisible }) =>
  isVisible && text1 ? <ToastMessage type={type as ToastType} message={text1} /> : null;

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

let latestToast: { type: ToastType; message: string; expiresAt: number } | undefined;

export function showToast(message: string, type: ToastType = 'success'): void {
  latestToast = { type, message, expiresAt: Date.now() + (type === 'error' ? 7_000 : 3_000) };
  showLatestToast();
}

function showLatestToast(): void {
  if (!latestToast || latestToast.expiresAt <= Date.now()) return;
  const { type, message, expiresAt } = latestToast;
  Toast.show({ type, text1: message, visibilityTime: expiresAt - Date.now() });
}

/** A modal needs its own host. When that closes, its toast continues in the host below. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => showLatestToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 64} />;
}

function ToastMessage({ type, message }: { type: ToastType; message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Banner {...APPEARANCES[type]} title={message} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
}));
