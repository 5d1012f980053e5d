import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SettingsResponse } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/Switch';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUpdateSettings, type SettingsChanges } from '@/queries/settings';
import type { Tone } from '@/styles/colors';

import { FieldSyncBadge } from './FieldSyncBadge';
import { ScreeningSuspensionRow } from './ScreeningSuspensionRow';
import { listSettingFields } from './search';
import type { SettingDefinition, SheetSetting } from './types';

export interface SettingRowProps {
  definition: SettingDefinition;
  tone: Tone;
  settings: SettingsResponse;
  onOpenSheet: (definition: SheetSetting) => void;
}

export function SettingRow({ definition, tone, settings, onOpenSheet }: SettingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneId = useCurrentPhone().id;
  const updateSettings = useUpdateSettings(phoneId);
  const content = {
    icon: definition.icon,
    tone,
    title: t(`settings.labels.${definition.id}`),
  };
  const syncBadge = <FieldSyncBadge settings={settings} fields={listSettingFields(definition)} />;
  const saveChanges = (changes: SettingsChanges) =>
    updateSettings.mutate({ base: settings, changes });

  switch (definition.kind) {
    case 'switch': {
      const { id, Warning } = definition;
      const isOn = settings[id];
      return (
        <SwitchRow
          {...content}
          detail={t(`settings.effects.${id}.${isOn ? 'on' : 'off'}`)}
          footer={
            <>
              {isOn && Warning && <Warning />}
              {syncBadge}
            </>
          }
          value={isOn}
          requiresConnection
          onChange={(value) => saveChanges({ [id]: value })}
        />
      );
    }
    case 'feature': {
      const { id } = definition;
      const isOn = !settings.featuresOff.includes(id);
      const otherFeaturesOff = settings.featuresOff.filter((feature) => feature !== id);
      return (
        <SwitchRow
          {...content}
          detail={t(`settings.effects.${id}.${isOn ? 'on' : 'off'}`)}
          value={isOn}
          requiresConnection
          onChange={(value) =>
            saveChanges({ featuresOff: value ? otherFeaturesOff : [...otherFeaturesOff, id] })
          }
        />
      );
    }
    case 'sheet':
      return (
        <ListRow
          {...content}
          detail={definition.describeValue(settings)}
          footer={syncBadge}
          requiresConnection
          onPress={() => onOpenSheet(definition)}
        />
      );
    case 'screen':
      return (
        <ListRow
          {...content}
          detail={definition.describeValue(settings)}
          footer={syncBadge}
          onPress={() => navigation.navigate(definition.routeName, { phoneId })}
        />
      );
    case 'suspension':
      return <ScreeningSuspensionRow {...content} deadline={settings.screeningSuspendedUntil} />;
  }
}
