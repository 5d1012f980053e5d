import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/Switch';
import { useCurrentPhone } from '@/providers/PhoneScope';

import { formatSeconds } from '../formatValues';
import type { SettingEditorProps } from '../types';

export function AutoAnswerEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const name = useCurrentPhone().seniorName;
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('settings.editors.useAutoAnswer')}
          value={draft.autoAnswer}
          onChange={(autoAnswer) => onChange({ autoAnswer })}
        />
      </ListGroup>
      {draft.autoAnswer && (
        <>
          <Card>
            <SliderRow
              label={t('settings.labels.autoAnswerDelaySec')}
              valueText={formatSeconds(draft.autoAnswerDelaySec)}
              value={draft.autoAnswerDelaySec}
              min={0}
              max={30}
              onChange={(autoAnswerDelaySec) => onChange({ autoAnswerDelaySec })}
            />
          </Card>
          <ListGroup>
            <SwitchRow
              title={t('settings.labels.autoAnswerVideo')}
              detail={t('settings.editors.autoAnswerVideo', { name })}
              value={draft.autoAnswerVideo}
              onChange={(autoAnswerVideo) => onChange({ autoAnswerVideo })}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}
