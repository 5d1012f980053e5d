import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SliderRow } from '@/components/SliderRow';

import { formatDays } from '../formatValues';
import type { SettingEditorProps } from '../types';

export function NoCallsEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SliderRow
        label={t('settings.editors.alertAfter')}
        valueText={formatDays(draft.noCallsDays)}
        value={draft.noCallsDays}
        min={1}
        max={14}
        onChange={(noCallsDays) => onChange({ noCallsDays })}
      />
    </Card>
  );
}
