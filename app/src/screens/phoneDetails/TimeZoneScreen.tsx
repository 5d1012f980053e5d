import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import type { TimeZoneOption } from '@/api/types';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EmptyState } from '@/components/EmptyState';
import { ListGroupItem } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useScrollProps } from '@/components/useScrollProps';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUpdatePhone } from '@/queries/phones';
import { useTimeZones } from '@/queries/timeZones';
import { spacing } from '@/styles/metrics';
import { formatTime } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { toWallClock } from '@/utils/wallClock';

import { toUpdateRequest } from './phoneUpdate';
import { isCurrentOption, searchTimeZones } from './timeZoneOptions';

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const timeZonesQuery = useTimeZones();
  const updatePhone = useUpdatePhone(phone.id);
  const requestConfirmation = useConfirmation();
  const scrollProps = useScrollProps({ gap: 0 });
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const options = searchTimeZones(timeZonesQuery.data ?? [], searchText, phone);

  async function confirmOption({ timeZone, regionCode, city, country }: TimeZoneOption) {
    const isSameRegion = regionCode === phone.regionCode;
    const isConfirmed = await requestConfirmation({
      title: t('phoneDetails.timeZone.confirmTitle', { city }),
      message: isSameRegion
        ? t('phoneDetails.timeZone.sameRegionMessage')
        : t('phoneDetails.timeZone.newRegionMessage', { country, seniorName: phone.seniorName }),
      confirmLabel: t('phoneDetails.timeZone.confirm'),
      isDestructive: !isSameRegion,
    });
    if (!isConfirmed) return;
    updatePhone.mutate(
      { ...toUpdateRequest(phone), timeZone, regionCode },
      {
        onSuccess() {
          showToast(t('phoneDetails.timeZone.saved'));
          navigation.goBack();
        },
      },
    );
  }

  const renderOption: ListRenderItem<TimeZoneOption> = ({ item: option, index }) => {
    const isSelected = isCurrentOption(option, phone);
    const isSaving = updatePhone.isPending && updatePhone.variables.timeZone === option.timeZone;
    return (
      <ListGroupItem index={index} count={options.length}>
        <ChoiceRow
          title={option.city}
          detail={joinDetails(option.country, formatTime(toWallClock(now, option.utcOffsetMin)))}
          leading={isSaving && <ActivityIndicator aria-label={t('common.loading')} />}
          isSelected={isSelected}
          requiresConnection
          disabled={updatePhone.isPending}
          onPress={() => (isSelected ? navigation.goBack() : void confirmOption(option))}
        />
      </ListGroupItem>
    );
  };
  const header = (
    <Text variant="detail" color="textMuted" style={styles.hint}>
      {t('phoneDetails.timeZone.hint', { seniorName: phone.seniorName })}
    </Text>
  );
  const emptyState = (
    <QueryView query={timeZonesQuery}>
      {() => (
        <EmptyState
          icon="search-off"
          title={t('phoneDetails.timeZone.noMatchTitle')}
          message={t('phoneDetails.timeZone.noMatchMessage')}
        />
      )}
    </QueryView>
  );

  return (
    <ScreenFrame title={t('phoneDetails.timeZone.title')} subtitle={phone.seniorName}>
      <View style={styles.search}>
        <SearchField
          label={t('phoneDetails.timeZone.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <FlatList
        {...scrollProps}
        role="radiogroup"
        aria-label={t('phoneDetails.timeZone.title')}
        keyboardDismissMode="on-drag"
        data={options}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={renderOption}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
