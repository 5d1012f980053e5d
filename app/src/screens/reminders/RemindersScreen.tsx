import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import type { ReminderResponse, ReminderType } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListGroupItem, SectionTitle } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { useScrollProps } from '@/components/useScrollProps';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useReminders } from '@/queries/reminders';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';
import { PreviewButton } from '@/screens/preview/PreviewButton';
import { toWallClock } from '@/utils/wallClock';

import { ReminderNote } from './ReminderNote';
import { ReminderRow } from './ReminderRow';
import { ReminderSyncNotice } from './ReminderSyncNotice';

const SECTION_KEYS = ['general', 'charging', 'off'] as const;

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const remindersQuery = useReminders(phone.id);
  const scrollProps = useScrollProps({ query: remindersQuery, gap: 0 });
  const timeZoneNote = useTimeZoneNote(phone);
  const today = toWallClock(useNow(), phone.utcOffsetMin);
  const openForm = (params?: { reminderId?: string; type?: ReminderType }) =>
    navigation.navigate('ReminderForm', { phoneId: phone.id, ...params });

  const chargingPreset = (
    <ListGroupItem index={0} count={1}>
      <ListRow
        icon="battery-charging-full"
        title={t('reminders.addCharging')}
        detail={t('reminders.addChargingDetail')}
        trailing={<Icon name="add" color="primary" />}
        requiresConnection
        onPress={() => openForm({ type: 'charging' })}
      />
    </ListGroupItem>
  );

  return (
    <ScreenFrame
      title={t('reminders.title')}
      subtitle={timeZoneNote ?? phone.seniorName}
      headerAction={<PreviewButton phoneId={phone.id} />}
      query={remindersQuery}
      footer={
        <Button icon="add" label={t('reminders.add')} requiresConnection onPress={openForm} />
      }
    >
      <SectionList
        {...scrollProps}
        sections={groupReminders(remindersQuery.data?.items ?? [])}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={remindersQuery.data && <ReminderSyncNotice {...remindersQuery.data} />}
        renderSectionHeader={({ section: { key } }) =>
          key === 'general' ? null : <SectionTitle title={t(`reminders.section.${key}`)} />
        }
        renderSectionFooter={({ section: { key, data } }) =>
          key === 'charging' && data.length === 0 ? chargingPreset : null
        }
        renderItem={({ item: reminder, index, section }) => {
          const props = { reminder, today, onPress: () => openForm({ reminderId: reminder.id }) };
          if (section.key === 'general') return <ReminderNote {...props} />;
          return (
            <ListGroupItem index={index} count={section.data.length}>
              <ReminderRow {...props} />
            </ListGroupItem>
          );
        }}
        ListEmptyComponent={
          <QueryView query={remindersQuery} skeleton={<Skeleton shape="cards" count={3} />}>
            {() => (
              <EmptyState
                icon="sticky-note-2"
                title={t('reminders.emptyTitle')}
                message={t('reminders.emptyMessage', { name: phone.seniorName })}
              >
                {chargingPreset}
              </EmptyState>
            )}
          </QueryView>
        }
      />
    </ScreenFrame>
  );
}

/** While there is no charging reminder, its empty section stays to offer the preset. */
function groupReminders(reminders: ReminderResponse[]) {
  const offersPreset = reminders.length > 0 && reminders.every(({ type }) => type !== 'charging');
  return SECTION_KEYS.map((key) => ({
    key,
    data: reminders.filter(({ active, type }) => key === (active ? type : 'off')),
  })).filter(({ key, data }) => data.length > 0 || (key === 'charging' && offersPreset));
}
