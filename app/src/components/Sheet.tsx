import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './Toast';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Set it to false while `onClose` may leave the sheet open: a swipe hides the sheet first. */
  closesOnSwipe?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet in a native modal, which confines screen readers and handles Android's back
 * button. Its children mount when it opens. Text inputs belong on a screen, not here.
 */
export function Sheet({
  isOpen,
  title,
  closesOnSwipe = true,
  footer,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal would otherwise cover the screen that a tapped notification opens.
  const isVisible = useIsFocused() && isOpen;
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Column grow>
          <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose={closesOnSwipe}
            // Sliders and pickers in the content need their own drags.
            enableContentPanningGesture={false}
            topInset={insets.top + spacing.xl}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={[styles.content, !footer && bottomPadding]}
            >
              <Row justify="space-between">
                <Text role="heading" variant="title">
                  {title}
                </Text>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </Column>
        {footer ? <Column style={[styles.footer, bottomPadding]}>{footer}</Column> : null}
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <Row justify="center" style={styles.handle}>
      <Row style={styles.handleBar} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // The dark theme's scrim alone does not show the edge.
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: { height: spacing.xl },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
