import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '@/api/errors';
import type { ErrorCode } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { describeError } from '@/localization/errorMessages';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useContacts } from '@/queries/contacts';

import type { AddedContact, ImportResult } from './useContactImport';

const MALFORMED_NUMBER_CODES: ErrorCode[] = [
  'numberInvalid',
  'numberHasLetters',
  'numberMissingAreaCode',
  'numberMissingCountryCode',
];

export function ImportSummary({ added, failed }: ImportResult) {
  const { t } = useTranslation();
  const totalCount = added.length + failed.length;
  const hasMalformedNumber = failed.some(({ error }) => isNumberMalformed(error));
  return (
    <>
      {failed.length === 0 ? (
        <Banner
          tone="primary"
          icon="check-circle"
          title={t('contactImport.allAdded', { count: totalCount })}
        />
      ) : (
        <Banner
          tone="warning"
          icon="info"
          title={t('contactImport.someAdded', { addedCount: added.length, totalCount })}
          message={hasMalformedNumber ? t('contactImport.someAddedHint') : undefined}
        />
      )}
      {failed.length > 0 && (
        <ListGroup title={t('contactImport.notAdded')}>
          {failed.map(({ candidate, error }) => (
            <ListRow
              key={candidate.contactId}
              icon="person-off"
              tone="warning"
              title={
                candidate.name === candidate.number ? t('contactImport.noName') : candidate.name
              }
              detail={`${candidate.number}\n${describeError(error)}`}
            />
          ))}
        </ListGroup>
      )}
      {added.length > 0 && (
        <ListGroup title={t('contactImport.added')}>
          {added.map((addedContact) => (
            <AddedContactRow key={addedContact.contact.id} {...addedContact} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function isNumberMalformed(error: unknown): boolean {
  const code = getErrorResponse(error)?.fields?.number;
  return code !== undefined && MALFORMED_NUMBER_CODES.includes(code);
}

/** Opens the contact's form, and follows the edits made there. */
function AddedContactRow({
  contact: importedContact,
  isUnnamed,
  isNameTruncated,
  hasPhotoFailed,
}: AddedContact) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: phoneId } = useCurrentPhone();
  const contacts = useContacts(phoneId).data?.items;
  const contact = contacts?.find(({ id }) => id === importedContact.id) ?? importedContact;
  const hasImportedName = contact.name === importedContact.name;
  const photoLabel = t(hasPhotoFailed ? 'contactImport.photoFailed' : 'contactImport.addPhoto');
  return (
    <ListRow
      title={contact.name}
      detail={contact.formattedNumber}
      leading={<Avatar name={contact.name} photoUrl={contact.photoUrl} />}
      footer={
        <Row wrap gap="xs">
          {isUnnamed && hasImportedName && (
            <Badge tone="warning" icon="edit" label={t('contactImport.addName')} />
          )}
          {isNameTruncated && hasImportedName && (
            <Badge tone="warning" icon="edit" label={t('contactImport.nameTruncated')} />
          )}
          {contact.photoUrl === null && (
            <Badge
              tone={hasPhotoFailed ? 'warning' : 'neutral'}
              icon="add-a-photo"
              label={photoLabel}
            />
          )}
        </Row>
      }
      onPress={() => navigation.navigate('ContactForm', { phoneId, contactId: contact.id })}
    />
  );
}
