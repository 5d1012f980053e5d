import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroupItem } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useScrollProps } from '@/components/useScrollProps';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useAddressBook } from '@/queries/addressBook';
import { useContacts } from '@/queries/contacts';
import { spacing } from '@/styles/metrics';

import { EntryRow } from './EntryRow';
import { buildSearchIndex, searchEntries } from './searchIndex';
import { useImportSelection, type ImportCandidate } from './useImportSelection';

interface EntryPickerProps extends ScreenHeaderProps {
  onImport: (candidates: ImportCandidate[]) => void;
}

export function EntryPicker({ onImport, ...header }: EntryPickerProps) {
  const { t } = useTranslation();
  const { data: contactList } = useContacts(useCurrentPhone().id);
  const bookQuery = useAddressBook();
  const scrollProps = useScrollProps({ gap: 0 });
  const { candidates, selectNumber } = useImportSelection();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(() => buildSearchIndex(bookQuery.data ?? []), [bookQuery.data]);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);

  const count = candidates.length;
  const freeSlotCount = contactList && contactList.maxCount - contactList.items.length - count;
  const isFull = freeSlotCount !== undefined && freeSlotCount <= 0;
  const emptyCause = entries.length === 0 ? 'emptyBook' : 'noMatch';

  useUnsavedChangesGuard(count > 0);

  return (
    <ScreenFrame
      {...header}
      footer={
        <Button
          label={count === 0 ? t('contactImport.choose') : t('contactImport.add', { count })}
          disabled={count === 0}
          requiresConnection
          onPress={() => onImport(candidates)}
        />
      }
    >
      <Column gap="sm" style={styles.search}>
        <SearchField label={t('contactImport.search')} value={query} onChange={setQuery} />
        {freeSlotCount !== undefined && (
          <Text aria-live="polite" variant="detail" color={isFull ? 'warning' : 'textMuted'}>
            {isFull ? t('contactImport.noRoom') : t('contactImport.room', { freeSlotCount })}
          </Text>
        )}
      </Column>
      <FlatList
        {...scrollProps}
        // A new search starts at the top.
        key={deferredQuery}
        data={matches}
        windowSize={7}
        keyboardDismissMode="on-drag"
        renderItem={({ item: entry, index }) => (
          <ListGroupItem index={index} count={matches.length}>
            <EntryRow
              entry={entry}
              contacts={contactList?.items}
              selectedNumber={candidates.find(({ entryId }) => entryId === entry.id)?.number}
              isFull={isFull}
              onSelectNumber={selectNumber}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <QueryView query={bookQuery}>
            {() => (
              <EmptyState
                icon="person-search"
                title={t(`contactImport.${emptyCause}.title`)}
                message={t(`contactImport.${emptyCause}.message`)}
              />
            )}
          </QueryView>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
