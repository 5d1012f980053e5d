import { i18n } from '@/localization/i18n';
import { foldText, matchesQuery } from '@/utils/text';

import { SETTING_GROUPS } from './settingGroups';
import type { SettingDefinition, SettingGroup } from './types';

/** Returns the groups with only the settings whose label, keywords or group match `query`. */
export function searchSettings(query: string): SettingGroup[] {
  return SETTING_GROUPS.map((group) => ({
    ...group,
    definitions: group.definitions.filter((definition) =>
      matchesQuery(buildSearchText(group, definition), query),
    ),
  })).filter((group) => group.definitions.length > 0);
}

/** Returns the first setting that edits `field`. */
export function findSettingByField(field: string): SettingDefinition | undefined {
  return SETTING_GROUPS.flatMap((group) => group.definitions).find((definition) =>
    listSettingFields(definition).includes(field),
  );
}

export function listSettingFields(definition: SettingDefinition): string[] {
  switch (definition.kind) {
    case 'switch':
      return [definition.id];
    case 'feature':
      return ['featuresOff'];
    case 'suspension':
      return ['screeningSuspendedUntil'];
    case 'sheet':
    case 'screen':
      return definition.fields;
  }
}

function buildSearchText(group: SettingGroup, { id }: SettingDefinition): string {
  return foldText(
    [
      i18n.t(`settings.labels.${id}`),
      i18n.t(`settings.keywords.${id}`),
      i18n.t(`settings.groups.${group.id}`),
    ].join(' '),
  );
}
