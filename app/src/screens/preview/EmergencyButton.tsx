import { useTranslation } from 'react-i18next';

import { SeniorButton } from './SeniorButton';

/** No setting may hold back an emergency dial, so even a brief tap counts in tremor mode. */
export function EmergencyButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <SeniorButton
      ignoresTremorMode
      tone="danger"
      icon="call"
      label={t('preview.emergency')}
      onPress={onPress}
    />
  );
}
