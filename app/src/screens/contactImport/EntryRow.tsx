import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContactResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Photo } from '@/components/Photo';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAddressBookPhoto } from '@/queries/addressBook';
import type { AddressBookEntry } from '@/services/addressBook';
import { radius, sizes, spacing } from '@/styles/metrics';

import { findExistingContact } from './findExistingContact';
import { truncateName } from './truncateName';

interface EntryRowProps {
  entry: AddressBookEntry;
  /** The managed phone's contacts. Undefined until they are loaded. */
  contacts: ContactResponse[] | undefined;
  selectedNumber: string | undefined;
  isFull: boolean;
  onSelectNumber: (entry: AddressBookEntry, number: string | null) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  contacts,
  selectedNumber,
  isFull,
  onSelectNumber,
}: EntryRowProps) {
  const { t } = useTranslation();
  const isSelected = selectedNumber !== undefined;
  const firstNumber = entry.numbers[0]?.number ?? null;
  const numberCount = entry.numbers.length;
  const isExpanded = isSelected && numberCount > 1;
  const name = entry.name || t('contactImport.noName');
  const detail = numberCount > 1 ? t('contactImport.numbers', { numberCount }) : firstNumber;

  return (
    <>
      <ChoiceRow
        role="checkbox"
        title={name}
        detail={detail ?? t('contactImport.noNumber')}
        leading={
          isSelected ? (
            <EntryPhoto entry={entry} />
          ) : (
            <Avatar name={entry.name || '#'} photoUrl={null} />
          )
        }
        footer={
          <>
            {isSelected && <TruncationNotice name={entry.name} />}
            {!isExpanded && (
              <ExistingContactBadge
                contacts={contacts}
                numbers={entry.numbers.map(({ number }) => number)}
              />
            )}
          </>
        }
        isSelected={isSelected}
        disabled={!isSelected && (isFull || firstNumber === null)}
        onPress={() => onSelectNumber(entry, isSelected ? null : firstNumber)}
      />
      {isExpanded && (
        <Column
          role="radiogroup"
          aria-label={t('contactImport.chooseNumber', { name })}
          style={styles.numbers}
        >
          {entry.numbers.map(({ number, label }) => (
            <ChoiceRow
              key={number}
              title={number}
              detail={label}
              footer={<ExistingContactBadge contacts={contacts} numbers={[number]} />}
              isSelected={number === selectedNumber}
              onPress={() => onSelectNumber(entry, number)}
            />
          ))}
        </Column>
      )}
    </>
  );
});

function TruncationNotice({ name }: { name: string }) {
  const { t } = useTranslation();
  const truncatedName = truncateName(name);
  if (truncatedName === name) return null;
  return (
    <Text variant="detail" color="warning">
      {t('contactImport.nameTooLong', { name: truncatedName })}
    </Text>
  );
}

interface ExistingContactBadgeProps extends Pick<EntryRowProps, 'contacts'> {
  numbers: string[];
}

function ExistingContactBadge({ contacts, numbers }: ExistingContactBadgeProps) {
  const { t } = useTranslation();
  const contact = numbers.map((number) => findExistingContact(contacts, number)).find(Boolean);
  if (!contact) return null;
  return (
    <Badge icon="how-to-reg" label={t('contactImport.existingContact', { name: contact.name })} />
  );
}

/** A photo is read only once its entry is selected. */
function EntryPhoto({ entry }: { entry: AddressBookEntry }) {
  const { data: uri } = useAddressBookPhoto(entry.id);
  return <Photo name={entry.name || '#'} source={uri} initialsSize={15} style={styles.photo} />;
}

const styles = StyleSheet.create({
  numbers: { paddingLeft: spacing.xxl + spacing.md },
  photo: { width: sizes.iconBox, height: sizes.iconBox, borderRadius: radius.pill },
});
