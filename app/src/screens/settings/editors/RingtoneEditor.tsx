import { useTranslation } from 'react-i18next';

import { Ringtone } from '@/api/types';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { Column, Row } from '@/components/Stack';

import { formatRingtone } from '../formatValues';
import type { SettingEditorProps } from '../types';
import { useRingtonePlayer } from './useRingtonePlayer';

export function RingtoneEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const playRingtone = useRingtonePlayer();

  function selectRingtone(ringtone: Ringtone) {
    onChange({ ringtone });
    playRingtone(ringtone);
  }

  return (
    <Column role="radiogroup" aria-label={t('settings.labels.ringtone')}>
      <ListGroup>
        {Object.values(Ringtone).map((ringtone) => (
          <Row key={ringtone} gap="sm">
            <Column grow>
              <ChoiceRow
                title={formatRingtone(ringtone)}
                detail={t(`settings.ringtones.${ringtone}.detail`)}
                isSelected={ringtone === draft.ringtone}
                onPress={() => selectRingtone(ringtone)}
              />
            </Column>
            <IconButton
              icon="play-arrow"
              variant="tinted"
              accessibilityLabel={t('settings.editors.playRingtone', {
                ringtone: formatRingtone(ringtone),
              })}
              onPress={() => playRingtone(ringtone)}
            />
          </Row>
        ))}
      </ListGroup>
    </Column>
  );
}
