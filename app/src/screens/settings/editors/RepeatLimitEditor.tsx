import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ListGroup, SectionTitle } from '@/components/ListGroup';
import { Column, Row } from '@/components/Stack';
import { StepperRow } from '@/components/StepperRow';
import { SwitchRow } from '@/components/Switch';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { formatDuration } from '@/utils/formatTime';

import { formatMinutes } from '../formatValues';
import type { SettingEditorProps } from '../types';
import { useOptions } from './useOptions';

const DEFAULT_REPEAT_LIMIT = 3;
const WINDOW_PRESETS_MIN = [10, 30, 60, 240, 1440];

export function RepeatLimitEditor({ draft, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const name = useCurrentPhone().seniorName;
  const windowOptions = useOptions(WINDOW_PRESETS_MIN, draft.repeatWindowMin);
  const isOn = draft.repeatLimit > 0;
  const [initialLimit] = useState(isOn ? draft.repeatLimit : DEFAULT_REPEAT_LIMIT);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('settings.editors.useRepeatLimit')}
          value={isOn}
          onChange={(value) => onChange({ repeatLimit: value ? initialLimit : 0 })}
        />
        {isOn && (
          <StepperRow
            title={t('settings.editors.callsAllowed')}
            detail={t('settings.editors.callsAllowedDetail', {
              duration: formatMinutes(draft.repeatWindowMin),
            })}
            value={draft.repeatLimit}
            min={1}
            max={10}
            onChange={(repeatLimit) => onChange({ repeatLimit })}
          />
        )}
      </ListGroup>
      {isOn && (
        <>
          <Column>
            <SectionTitle title={t('settings.labels.repeatWindowMin')} />
            <Row role="radiogroup" aria-label={t('settings.labels.repeatWindowMin')} gap="sm" wrap>
              {windowOptions.map((repeatWindowMin) => (
                <Chip
                  key={repeatWindowMin}
                  label={formatDuration(repeatWindowMin * 60)}
                  accessibilityLabel={formatMinutes(repeatWindowMin)}
                  isSelected={repeatWindowMin === draft.repeatWindowMin}
                  onPress={() => onChange({ repeatWindowMin })}
                />
              ))}
            </Row>
          </Column>
          <ListGroup>
            <SwitchRow
              title={t('settings.labels.repeatLimitAppliesToOutgoing')}
              detail={t('settings.editors.outgoing', { name })}
              value={draft.repeatLimitAppliesToOutgoing}
              onChange={(value) => onChange({ repeatLimitAppliesToOutgoing: value })}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}
