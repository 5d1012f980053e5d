import { createRoot } from 'react-dom/client';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ConfirmationOptions, Dialogs } from '@/services/dialogs';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

export const browserDialogs: Dialogs = {
  requestConfirmation: (options) =>
    new Promise((resolve) => {
      const root = createRoot(document.createElement('div'));
      function closeDialog(isConfirmed: boolean) {
        root.unmount();
        resolve(isConfirmed);
      }
      root.render(<ConfirmationDialog {...options} onClose={closeDialog} />);
    }),
};

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmationOptions & { onClose: (isConfirmed: boolean) => void }) {
  const styles = useStyles();
  return (
    <Modal aria-label={title} transparent onRequestClose={() => onClose(false)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <Row wrap gap="lg" justify="flex-end">
            <Button
              variant="text"
              tone="neutral"
              label={cancelLabel}
              onPress={() => onClose(false)}
            />
            <Button
              variant="text"
              tone={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
  },
}));
