import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePermission } from '@/queries/permissions';

import { EntryPicker } from './EntryPicker';
import { ImportSummary } from './ImportSummary';
import { PermissionPrompt } from './PermissionPrompt';
import { useContactImport } from './useContactImport';
import type { ImportCandidate } from './useImportSelection';

export function ImportContactsScreen({ navigation }: ScreenProps<'ImportContacts'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const permission = usePermission('contacts');
  const { importCandidates, progress, result, retryableCandidates } = useContactImport(phone.id);
  const header = { title: t('contactImport.title'), subtitle: phone.seniorName };

  async function runImport(candidates: ImportCandidate[]) {
    const { failed } = await importCandidates(candidates);
    // The import continues if the user leaves, and its summary is then never seen.
    if (failed.length > 0 && !navigation.isFocused()) {
      showToast(t('contactImport.failedCount', { count: failed.length }), 'error');
    }
  }

  if (progress) {
    const { name, index, totalCount } = progress;
    const title = t('contactImport.progress', { position: index + 1, totalCount });
    return (
      <Screen {...header}>
        <EmptyState icon="group-add" title={title} message={name}>
          <ProgressBar fraction={index / totalCount} accessibilityLabel={title} />
        </EmptyState>
      </Screen>
    );
  }

  if (result) {
    const footer = (
      <>
        {retryableCandidates.length > 0 && (
          <Button
            variant="outlined"
            icon="refresh"
            label={t('common.retry')}
            requiresConnection
            onPress={() => void runImport(retryableCandidates)}
          />
        )}
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </>
    );
    return (
      <Screen {...header} footer={footer}>
        <ImportSummary {...result} />
      </Screen>
    );
  }

  if (permission.status === 'granted') {
    return <EntryPicker {...header} onImport={(candidates) => void runImport(candidates)} />;
  }

  return (
    <Screen {...header}>
      <PermissionPrompt />
    </Screen>
  );
}
