import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SliderRow } from '@/components/SliderRow';
import { useCurrentPhone } from '@/providers/PhoneScope';

import type { SettingEditorProps } from '../types';

export function RingVolumeEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const name = useCurrentPhone().seniorName;
  return (
    <>
      {/* The sheet grows upwards, so a warning above the slider does not move it mid-drag. */}
      {draft.ringVolume === 0 && (
        <Banner
          tone="warning"
          icon="volume-off"
          title={t('settings.editors.silentTitle')}
          message={t('settings.editors.silentMessage', { name })}
        />
      )}
      <Card>
        <SliderRow
          label={t('settings.editors.volume')}
          valueText={t('settings.values.volume', { volume: draft.ringVolume })}
          value={draft.ringVolume}
          min={0}
          max={10}
          onChange={(ringVolume) => onChange({ ringVolume })}
        />
      </Card>
    </>
  );
}
