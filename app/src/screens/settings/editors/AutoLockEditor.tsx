import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';

import { formatAutoLock } from '../formatValues';
import type { SettingEditorProps } from '../types';
import { useOptions } from './useOptions';

const PRESETS_SEC = [0, 30, 60, 120, 300, 1800];

export function AutoLockEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const options = useOptions(PRESETS_SEC, draft.autoLockSec);
  return (
    <View role="radiogroup" aria-label={t('settings.labels.autoLockSec')}>
      <ListGroup>
        {options.map((autoLockSec) => (
          <ChoiceRow
            key={autoLockSec}
            title={formatAutoLock(autoLockSec)}
            isSelected={autoLockSec === draft.autoLockSec}
            onPress={() => onChange({ autoLockSec })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
