import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, SectionTitle } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';

import { FieldSyncBadge } from './FieldSyncBadge';
import { RowHighlight } from './RowHighlight';
import { SettingRow, type SettingRowProps } from './SettingRow';
import type { SettingDefinition, SettingGroup } from './types';

interface SettingGroupCardProps extends Pick<SettingRowProps, 'settings' | 'onOpenSheet'> {
  group: SettingGroup;
  highlightedSetting: SettingDefinition | undefined;
  onHighlightLayout: (row: View) => void;
}

export function SettingGroupCard({
  group,
  settings,
  highlightedSetting,
  onHighlightLayout,
  onOpenSheet,
}: SettingGroupCardProps) {
  const { t } = useTranslation();
  const isFeatureGroup = group.id === 'features';

  function renderRow(definition: SettingDefinition) {
    const row = (
      <SettingRow
        key={definition.id}
        definition={definition}
        tone={group.tone}
        settings={settings}
        onOpenSheet={onOpenSheet}
      />
    );
    if (definition !== highlightedSetting) return row;
    return (
      <RowHighlight key={definition.id} onFirstLayout={onHighlightLayout}>
        {row}
      </RowHighlight>
    );
  }

  return (
    <View>
      <Row wrap justify="space-between">
        <SectionTitle title={t(`settings.groups.${group.id}`)} />
        {/* All features share one field, so the pending state belongs to their group. */}
        {isFeatureGroup && <FieldSyncBadge settings={settings} fields={['featuresOff']} />}
      </Row>
      <ListGroup>
        {group.definitions.map(renderRow)}
        {isFeatureGroup && (
          <ListRow
            icon="emergency"
            tone="danger"
            title={t('settings.emergencyDialling')}
            detail={t('settings.emergencyDiallingDetail')}
          />
        )}
      </ListGroup>
    </View>
  );
}
