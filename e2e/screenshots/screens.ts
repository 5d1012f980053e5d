// Every screen and sheet, and how to reach it. The accessibility test reads this list too.
import type { RootStackParamList, TabParamList } from '@/navigation/types';

import { pressFirst, type Step } from './support/steps';
import { pressButton } from '../support/navigation';

export interface ScreenDefinition {
  /** From the app's first screen. */
  steps: Step[];
  /** The default is `owner`. */
  user?: 'owner' | 'comanager' | 'videoCaller' | 'signedOut';
  /** Initial `localStorage` entries. */
  storage?: Record<string, object>;
  /** The end of the API path whose response the screen waits for. */
  resource?: string;
  /** Whether the screen differs for a phone that has just been paired. */
  hasEmptyState?: boolean;
  hasMap?: boolean;
}

type RouteName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

const AFTER_ONBOARDING = { preferences: { state: { hasSeenOnboarding: true }, version: 0 } };
const SIGNED_OUT = { user: 'signedOut', storage: AFTER_ONBOARDING } as const;

const openPhone: Step = (page, family) => pressButton(page, family.seniorName);
const openAccountTab = pressFirst('tab', 'Account');

/** A screen of a phone that lists `resource`. */
function defineList(resource: string, ...steps: Step[]): ScreenDefinition {
  return { steps: [openPhone, ...steps], resource, hasEmptyState: true };
}

function defineSetting(label: string): ScreenDefinition {
  return { steps: [openPhone, 'Settings', label] };
}

/** A route that is missing here is a type error. */
const ROUTES = {
  Onboarding: { user: 'signedOut', steps: [] },
  SignIn: { ...SIGNED_OUT, steps: [] },
  CodeSignIn: { ...SIGNED_OUT, steps: ['E-mail me a code'] },
  Register: { ...SIGNED_OUT, steps: ['Create an account'] },
  ResetPassword: { ...SIGNED_OUT, steps: ['Forgot password?'] },
  Permissions: { storage: { ...AFTER_ONBOARDING, permissions: {} }, steps: [] },

  Phones: { steps: [], resource: '/phones' },
  Alerts: { steps: [pressFirst('tab', 'Alerts')], resource: '/alerts', hasEmptyState: true },
  Account: { steps: [openAccountTab], resource: '/account' },
  PairPhone: { steps: ['Pair a phone'] },
  Invites: { steps: ['Accept invite'], resource: '/invites' },
  EditProfile: { steps: [openAccountTab, pressFirst('button', '@example.com')] },
  ChangePassword: { steps: [openAccountTab, pressFirst('button', 'password')] },
  AlertChannels: { steps: [openAccountTab, 'How alerts reach you'], resource: '/channels' },
  DeleteAccount: { steps: [openAccountTab, 'Delete account'], resource: '/members' },
  About: { steps: [openAccountTab, 'About Kinline'] },
  License: { steps: [openAccountTab, 'About Kinline', 'Urbanist'] },

  Dashboard: { steps: [openPhone], hasEmptyState: true, hasMap: true },
  Contacts: defineList('/contacts', 'Contacts'),
  ContactForm: { steps: [openPhone, 'Contacts', 'Add contact'] },
  ImportContacts: { steps: [openPhone, 'Contacts', 'Import'] },
  Reminders: defineList('/reminders', 'Reminders'),
  ReminderForm: { steps: [openPhone, 'Reminders', 'Add reminder'] },
  Settings: { steps: [openPhone, 'Settings'], resource: '/settings' },
  RejectedCallMessage: defineSetting('Message for held calls'),
  ListedNumbers: defineList('/listed-numbers', 'Settings', 'Allowed and blocked'),
  ListedNumberForm: { steps: [openPhone, 'Settings', 'Allowed and blocked', 'Allow a number'] },
  Emergency: defineList('/emergency', 'Emergency'),
  CallHistory: defineList('/calls', 'Call history'),
  Activity: defineList('/activity', 'Activity'),
  Location: { steps: [openPhone, 'Map'], hasMap: true },
  Geofences: { ...defineList('/geofences', 'Map', 'Safe places'), hasMap: true },
  GeofenceForm: { steps: [openPhone, 'Map', 'Safe places', 'Add safe place'], hasMap: true },
  Caregivers: defineList('/members', 'Caregivers'),
  InviteForm: { steps: [openPhone, 'Caregivers', 'Invite a caregiver'] },
  AuditLog: defineList('/audit-events', 'Recent changes'),
  PhoneDetails: { steps: [openPhone, 'Phone details'] },
  TimeZone: { steps: [openPhone, 'Phone details', 'Time zone'], resource: '/time-zones' },
  ReplacePhone: { steps: [openPhone, 'Phone details', 'Replace phone'] },

  VideoCaller: { user: 'videoCaller', steps: [openPhone], resource: '/calls' },
  VideoCall: { steps: [openPhone, 'Video call'] },
} satisfies Record<RouteName, ScreenDefinition>;

const SHEETS_AND_EDITORS = {
  ThemeSheet: { steps: [openAccountTab, 'Theme'] },
  LanguageSheet: { steps: [openAccountTab, 'Language'] },
  PreviewSheet: { steps: [openPhone, 'Contacts', 'Preview'], hasEmptyState: true },
  CallSheet: { steps: [openPhone, 'Call history', pressFirst('button', /Incoming/)] },
  ShareLocationSheet: { steps: [openPhone, 'Map', 'Share or open location'], hasMap: true },
  QuietHoursSheet: defineSetting('Quiet hours'),
  RepeatLimitSheet: defineSetting('Repeat-call limit'),
  AutoAnswerSheet: defineSetting('Auto-answer'),
  NoCallsSheet: defineSetting('No-calls alert'),
  AutoLockSheet: defineSetting('Auto-lock'),
  RingtoneSheet: defineSetting('Ringtone'),
  RingVolumeSheet: defineSetting('Ring volume'),
  LowBatterySheet: defineSetting('Low-battery alert'),
  ActivityMonth: { steps: [openPhone, 'Activity', pressFirst('radio', '30 days')] },
  ContactEditor: { steps: [openPhone, 'Contacts', pressFirst('button', /^(Leo|Bartholomew)/)] },
  ReminderEditor: { steps: [openPhone, 'Reminders', pressFirst('button', /Every day/)] },
  GeofenceEditor: {
    steps: [openPhone, 'Map', 'Safe places', pressFirst('button', /^(Home|Saint)/)],
    hasMap: true,
  },
} satisfies Record<string, ScreenDefinition>;

const COMANAGER_SCREENS = {
  ComanagerCaregivers: { user: 'comanager', steps: ROUTES.Caregivers.steps },
  ComanagerPhoneDetails: { user: 'comanager', steps: ROUTES.PhoneDetails.steps },
} satisfies Record<string, ScreenDefinition>;

export type ScreenName =
  RouteName | keyof typeof SHEETS_AND_EDITORS | keyof typeof COMANAGER_SCREENS;

export const SCREENS: Record<ScreenName, ScreenDefinition> = {
  ...ROUTES,
  ...SHEETS_AND_EDITORS,
  ...COMANAGER_SCREENS,
};
