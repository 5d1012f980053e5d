import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/DateTimeRow';
import { FieldError } from '@/components/forms/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/Switch';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';

import type { SettingEditorProps } from '../types';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursEditor({ draft, quietEndError, onChange }: SettingEditorProps) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const timeZoneNote = useTimeZoneNote(phone);
  const { quietStart, quietEnd } = draft;
  const isOn = quietStart !== null && quietEnd !== null;
  const [initialHours] = useState(isOn ? { quietStart, quietEnd } : DEFAULT_QUIET_HOURS);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('settings.editors.useQuietHours')}
          detail={timeZoneNote}
          value={isOn}
          onChange={(value) => onChange(value ? initialHours : NO_QUIET_HOURS)}
        />
        {isOn && (
          <DateTimeRow
            mode="time"
            title={t('settings.editors.from')}
            value={quietStart}
            onChange={(time) => onChange({ quietStart: time, quietEnd })}
          />
        )}
        {isOn && (
          <DateTimeRow
            mode="time"
            title={t('settings.editors.until')}
            footer={<FieldError message={quietEndError} />}
            value={quietEnd}
            onChange={(time) => onChange({ quietStart, quietEnd: time })}
          />
        )}
      </ListGroup>
      {isOn && (
        <ListGroup>
          <SwitchRow
            title={t('settings.labels.quietAllowContacts')}
            detail={t('settings.editors.quietAllowContacts')}
            value={draft.quietAllowContacts}
            onChange={(quietAllowContacts) => onChange({ quietAllowContacts })}
          />
          <SwitchRow
            title={t('settings.labels.quietHoursApplyToOutgoing')}
            detail={t('settings.editors.outgoing', { name: phone.seniorName })}
            value={draft.quietHoursApplyToOutgoing}
            onChange={(quietHoursApplyToOutgoing) => onChange({ quietHoursApplyToOutgoing })}
          />
        </ListGroup>
      )}
    </>
  );
}
