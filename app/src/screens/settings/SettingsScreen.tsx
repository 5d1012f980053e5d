import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { useScrollProps } from '@/components/useScrollProps';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSettings } from '@/queries/settings';
import { SyncBanner } from '@/screens/common/SyncBanner';
import { PreviewButton } from '@/screens/preview/PreviewButton';
import { sizes, spacing } from '@/styles/metrics';

import { findSettingByField, searchSettings } from './search';
import { SettingGroupCard } from './SettingGroupCard';
import { SettingSheet } from './SettingSheet';
import type { SheetSetting } from './types';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { field } = route.params;
  const phone = useCurrentPhone();
  const settingsQuery = useSettings(phone.id);
  const scrollProps = useScrollProps({ query: settingsQuery });
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [searchText, setSearchText] = useState('');
  const [editedSetting, setEditedSetting] = useState<SheetSetting | null>(null);
  const groups = searchSettings(searchText);

  function changeSearchText(text: string) {
    setSearchText(text);
    if (field) navigation.setParams({ field: undefined });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function scrollToRow(row: View) {
    if (!contentRef.current) return;
    row.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - sizes.row), animated: false }),
    );
  }

  function openSheet(definition: SheetSetting) {
    Keyboard.dismiss();
    setEditedSetting(definition);
  }

  return (
    <ScreenFrame
      title={t('settings.title')}
      subtitle={phone.seniorName}
      headerAction={<PreviewButton phoneId={phone.id} />}
      query={settingsQuery}
    >
      <View style={styles.header}>
        <SearchField label={t('settings.search')} value={searchText} onChange={changeSearchText} />
        {settingsQuery.data && <SyncBanner status={settingsQuery.data.syncStatus} />}
      </View>
      <ScrollView {...scrollProps} ref={scrollViewRef} keyboardDismissMode="on-drag">
        <QueryView query={settingsQuery}>
          {(settings) => (
            <View
              ref={contentRef}
              testID="setting-groups"
              collapsable={false}
              style={styles.content}
            >
              {groups.map((group) => (
                <SettingGroupCard
                  key={group.id}
                  group={group}
                  settings={settings}
                  highlightedSetting={field && findSettingByField(field)}
                  onHighlightLayout={scrollToRow}
                  onOpenSheet={openSheet}
                />
              ))}
              {groups.length === 0 && (
                <EmptyState
                  icon="search-off"
                  title={t('settings.noResultsTitle')}
                  message={t('settings.noResultsMessage')}
                >
                  <Button
                    variant="outlined"
                    label={t('settings.showAll')}
                    onPress={() => changeSearchText('')}
                  />
                </EmptyState>
              )}
            </View>
          )}
        </QueryView>
      </ScrollView>
      {editedSetting && settingsQuery.data && (
        <SettingSheet
          definition={editedSetting}
          settings={settingsQuery.data}
          onClose={() => setEditedSetting(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { gap: spacing.md },
});
