import { useTranslation } from 'react-i18next';

import type { SettingsResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDiscardConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useIsOffline } from '@/stores/connection';

import type { SheetSetting } from './types';
import { useSettingsDraft } from './useSettingsDraft';

interface SettingSheetProps {
  definition: SheetSetting;
  settings: SettingsResponse;
  onClose: () => void;
}

/** Edits one setting. The edit begins when this component mounts. */
export function SettingSheet({ definition, settings, onClose }: SettingSheetProps) {
  const { t } = useTranslation();
  const { id, Editor, describeValue } = definition;
  const name = useCurrentPhone().seniorName;
  const isOffline = useIsOffline();
  const confirmDiscard = useDiscardConfirmation();
  const draft = useSettingsDraft(settings, onClose);

  async function requestClose() {
    // The sheet is the only place that shows a failed save, so it waits for the result.
    if (draft.isSaving) return;
    if (!draft.isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          title={t('connection.offline')}
          message={t('connection.editsDisabled')}
        />
      )}
      {!isOffline && draft.errorMessage !== null && (
        <Banner
          tone="danger"
          icon="error"
          title={draft.errorMessage}
          message={
            draft.hasConflict
              ? t('settings.conflict', { value: describeValue(settings) })
              : undefined
          }
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={draft.isSaving}
        requiresConnection
        onPress={draft.saveChanges}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      title={t(`settings.labels.${id}`)}
      closesOnSwipe={!draft.isDirty && !draft.isSaving}
      footer={footer}
      onClose={() => void requestClose()}
    >
      <Text color="textMuted">{t(`settings.introductions.${id}`, { name })}</Text>
      <Editor
        draft={draft.values}
        quietEndError={draft.quietEndError}
        onChange={draft.applyChanges}
      />
    </Sheet>
  );
}
