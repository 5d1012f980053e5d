import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmergencyResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { FieldError } from '@/components/forms/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { SwitchRow } from '@/components/Switch';
import { useAccountId } from '@/stores/session';

import { describeChannels, listRecipients } from './describeEmergency';

interface RecipientListProps {
  draft: EmergencyResponse;
  errorMessage: string | undefined;
  onChange: (notifyAccountIds: string[]) => void;
}

/** A switch for each caregiver. The last one that is on cannot be turned off. */
export function RecipientList({ draft, errorMessage, onChange }: RecipientListProps) {
  const { t } = useTranslation();
  const ownAccountId = useAccountId();
  const [wasChangeRefused, setWasChangeRefused] = useState(false);

  function setRecipient(accountId: string, isNotified: boolean) {
    const otherIds = listRecipients(draft)
      .map(({ id }) => id)
      .filter((id) => id !== accountId);
    const accountIds = isNotified ? [...otherIds, accountId] : otherIds;
    setWasChangeRefused(accountIds.length === 0);
    // The server sorts the ids too, so switching off and on again leaves the form unchanged.
    if (accountIds.length > 0) onChange(accountIds.sort());
  }

  return (
    <Column gap="sm">
      <ListGroup title={t('emergency.recipientsTitle')}>
        {draft.caregivers.map(({ id, displayName: name, photoUrl, channels }) => (
          <SwitchRow
            key={id}
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            title={id === ownAccountId ? t('emergency.ownName', { name }) : name}
            detail={describeChannels(channels)}
            value={draft.notifyAccountIds.includes(id)}
            onChange={(isNotified) => setRecipient(id, isNotified)}
          />
        ))}
      </ListGroup>
      <FieldError message={wasChangeRefused ? t('errors.recipientRequired') : errorMessage} />
    </Column>
  );
}
