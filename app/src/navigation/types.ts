import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ListType, ReminderType, SettingsUpdateRequest } from '@/api/types';

export type TabParamList = { Phones: undefined; Alerts: undefined; Account: undefined };

type PhoneParams = { phoneId: string };

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  CodeSignIn: { email: string };
  Register: { email: string };
  ResetPassword: { email: string };

  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PairPhone: undefined;
  Invites: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  AlertChannels: undefined;
  DeleteAccount: undefined;
  About: undefined;
  License: { creditName: string };

  Dashboard: PhoneParams;
  Contacts: PhoneParams;
  /** `number` prefills a new contact. */
  ContactForm: PhoneParams & { contactId?: string; number?: string };
  ImportContacts: PhoneParams;
  Reminders: PhoneParams;
  ReminderForm: PhoneParams & { reminderId?: string; type?: ReminderType };
  /** `field` opens the screen at the setting that holds that field. */
  Settings: PhoneParams & { field?: keyof SettingsUpdateRequest };
  RejectedCallMessage: PhoneParams;
  ListedNumbers: PhoneParams;
  ListedNumberForm: PhoneParams & { listType: ListType };
  Emergency: PhoneParams;
  CallHistory: PhoneParams;
  Activity: PhoneParams;
  Location: PhoneParams;
  Geofences: PhoneParams;
  GeofenceForm: PhoneParams & { geofenceId?: string };
  Caregivers: PhoneParams;
  InviteForm: PhoneParams;
  AuditLog: PhoneParams;
  PhoneDetails: PhoneParams;
  TimeZone: PhoneParams;
  ReplacePhone: PhoneParams;

  VideoCaller: PhoneParams;
  VideoCall: PhoneParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
