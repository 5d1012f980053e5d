import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SliderRow } from '@/components/SliderRow';

import { formatPercent } from '../formatValues';
import type { SettingEditorProps } from '../types';

export function LowBatteryEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SliderRow
        label={t('settings.editors.alertAt')}
        valueText={formatPercent(draft.lowBatteryPct)}
        value={draft.lowBatteryPct}
        min={5}
        max={50}
        step={5}
        onChange={(lowBatteryPct) => onChange({ lowBatteryPct })}
      />
    </Card>
  );
}
