import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListType } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroupItem } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useScrollProps } from '@/components/useScrollProps';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useListedNumbers } from '@/queries/listedNumbers';
import { SyncBanner } from '@/screens/common/SyncBanner';
import { spacing } from '@/styles/metrics';

import { LIST_APPEARANCES, ListedNumberRow } from './ListedNumberRow';

export function ListedNumbersScreen({ navigation }: ScreenProps<'ListedNumbers'>) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const numbersQuery = useListedNumbers(phoneId);
  const scrollProps = useScrollProps({ query: numbersQuery, gap: 0 });
  const [listType, setListType] = useState<ListType>('allowlist');
  const allNumbers = numbersQuery.data ?? [];
  const visibleNumbers = allNumbers.filter((number) => number.listType === listType);
  const hasSyncFailed = allNumbers.some(({ syncStatus }) => syncStatus === 'failed');

  return (
    <ScreenFrame
      title={t('listedNumbers.title')}
      subtitle={name}
      query={numbersQuery}
      footer={
        <Button
          icon="add"
          label={t(`listedNumbers.${listType}.add`)}
          requiresConnection
          onPress={() => navigation.navigate('ListedNumberForm', { phoneId, listType })}
        />
      }
    >
      <FlatList
        {...scrollProps}
        data={visibleNumbers}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={visibleNumbers.length}>
            <ListedNumberRow listedNumber={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: spacing.md }}>
            {hasSyncFailed && <SyncBanner status="failed" />}
            <SegmentedControl
              accessibilityLabel={t('listedNumbers.title')}
              options={Object.values(ListType).map((value) => ({
                value,
                label: t(`listedNumbers.${value}.tab`),
              }))}
              value={listType}
              onChange={setListType}
            />
            {visibleNumbers.length > 0 && (
              <Text variant="detail" color="textMuted">
                {t(`listedNumbers.${listType}.explanation`)}
              </Text>
            )}
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={numbersQuery}>
            {() => (
              <EmptyState
                icon={LIST_APPEARANCES[listType].icon}
                title={t(`listedNumbers.${listType}.emptyTitle`)}
                message={t(`listedNumbers.${listType}.purpose`, { name })}
              />
            )}
          </QueryView>
        }
      />
    </ScreenFrame>
  );
}
