import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { describeError } from '@/localization/errorMessages';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUndoSettingsChange } from '@/queries/settings';

interface UndoButtonProps {
  auditEventId: string;
  /** Names the change for screen readers. */
  description: string;
}

export function UndoButton({ auditEventId, description }: UndoButtonProps) {
  const { t } = useTranslation();
  const undoChange = useUndoSettingsChange(useCurrentPhone().id);

  async function requestUndo() {
    try {
      await undoChange.mutateAsync(auditEventId);
      showToast(t('auditLog.undone'));
    } catch (error) {
      const hasConflict = hasErrorCode(error, 'versionConflict');
      showToast(hasConflict ? t('auditLog.undoConflict') : describeError(error), 'error');
    }
  }

  return (
    <Touchable
      aria-label={t('auditLog.undoLabel', { change: description })}
      aria-busy={undoChange.isPending}
      disabled={undoChange.isPending}
      requiresConnection
      onPress={() => void requestUndo()}
      style={styles.button}
    >
      <Icon name="undo" color="primary" size={20} />
      <Text variant="detailBold" color="primary">
        {t('auditLog.undo')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
