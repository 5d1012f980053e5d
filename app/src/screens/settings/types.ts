import type { ComponentType } from 'react';

import type { PhoneFeature, SettingsResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { SettingsChanges } from '@/queries/settings';
import type { Tone } from '@/styles/colors';

type SettingsField = keyof SettingsChanges;

export interface SettingEditorProps {
  /** The settings from when the sheet opened, with the unsaved changes applied. */
  draft: SettingsResponse;
  /** The cause with which the server refused `quietEnd`, the only field that can be invalid. */
  quietEndError: string | undefined;
  onChange: (changes: SettingsChanges) => void;
}

/** A boolean field that is saved as soon as it is switched. */
interface SwitchSetting {
  kind: 'switch';
  id:
    | 'blockUnknown'
    | 'speaker'
    | 'darkMode'
    | 'largeText'
    | 'highContrast'
    | 'tremorMode'
    | 'announceCharging'
    | 'announceCaller'
    | 'lowBatterySms';
  /** Shown in the row while the switch is on. */
  Warning?: ComponentType;
}

/** A switch that is on unless `featuresOff` holds its id. */
interface FeatureSetting {
  kind: 'feature';
  id: PhoneFeature;
}

/** Fields that are edited together in a bottom sheet. */
export interface SheetSetting {
  kind: 'sheet';
  id:
    | 'quietHours'
    | 'repeatLimit'
    | 'autoAnswer'
    | 'noCallsDays'
    | 'autoLockSec'
    | 'ringtone'
    | 'ringVolume'
    | 'lowBatteryPct';
  fields: SettingsField[];
  describeValue: (settings: SettingsResponse) => string;
  Editor: ComponentType<SettingEditorProps>;
}

interface ScreenSetting {
  kind: 'screen';
  id: 'rejectedCallMessage' | 'listedNumbers';
  fields: SettingsField[];
  describeValue: (settings: SettingsResponse) => string;
  routeName: 'RejectedCallMessage' | 'ListedNumbers';
}

interface SuspensionSetting {
  kind: 'suspension';
  id: 'screeningSuspension';
}

/** `id` is the key of the setting's label and search keywords in the string resources. */
export type SettingDefinition = { icon: IconName } & (
  SwitchSetting | FeatureSetting | SheetSetting | ScreenSetting | SuspensionSetting
);

export interface SettingGroup {
  id: 'calls' | 'display' | 'sound' | 'announcements' | 'battery' | 'features';
  tone: Tone;
  definitions: SettingDefinition[];
}
