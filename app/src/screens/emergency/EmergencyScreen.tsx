import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { ScreenProps } from '@/navigation/types';
import { useEmergencyConfig } from '@/queries/emergency';
import { ItemLoader } from '@/screens/common/ItemLoader';

import { EmergencyForm } from './EmergencyForm';

export function EmergencyScreen({ route }: ScreenProps<'Emergency'>) {
  const { t } = useTranslation();
  const configQuery = useEmergencyConfig(route.params.phoneId);
  // The screen stays open after a save, to show the sync status. Each save starts a new form.
  const [saveCount, setSaveCount] = useState(0);

  function restartForm() {
    showToast(t('emergency.saved'));
    setSaveCount(saveCount + 1);
  }

  return (
    <ItemLoader title={t('emergency.title')} query={configQuery} item={configQuery.data}>
      {(config) => (
        <EmergencyForm key={saveCount} config={config} query={configQuery} onSaved={restartForm} />
      )}
    </ItemLoader>
  );
}
