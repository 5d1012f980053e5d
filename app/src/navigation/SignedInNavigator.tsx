import { PhoneScope } from '@/providers/PhoneScope';
import { useAccountLanguageSync } from '@/queries/account';
import { useSessionRenewal } from '@/queries/auth';
import { AboutScreen } from '@/screens/account/AboutScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { LicenseScreen } from '@/screens/account/LicenseScreen';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { AlertChannelsScreen } from '@/screens/alertChannels/AlertChannelsScreen';
import { AuditLogScreen } from '@/screens/auditLog/AuditLogScreen';
import { CallHistoryScreen } from '@/screens/calls/CallHistoryScreen';
import { CaregiversScreen } from '@/screens/caregivers/CaregiversScreen';
import { InviteFormScreen } from '@/screens/caregivers/InviteFormScreen';
import { ImportContactsScreen } from '@/screens/contactImport/ImportContactsScreen';
import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { EmergencyScreen } from '@/screens/emergency/EmergencyScreen';
import { GeofenceFormScreen } from '@/screens/geofences/GeofenceFormScreen';
import { GeofencesScreen } from '@/screens/geofences/GeofencesScreen';
import { InvitesScreen } from '@/screens/invites/InvitesScreen';
import { ListedNumberFormScreen } from '@/screens/listedNumbers/ListedNumberFormScreen';
import { ListedNumbersScreen } from '@/screens/listedNumbers/ListedNumbersScreen';
import { LocationScreen } from '@/screens/location/LocationScreen';
import { PairPhoneScreen } from '@/screens/pairing/PairPhoneScreen';
import { PermissionsScreen } from '@/screens/permissions/PermissionsScreen';
import { PhoneDetailsScreen } from '@/screens/phoneDetails/PhoneDetailsScreen';
import { ReplacePhoneScreen } from '@/screens/phoneDetails/ReplacePhoneScreen';
import { TimeZoneScreen } from '@/screens/phoneDetails/TimeZoneScreen';
import { ReminderFormScreen } from '@/screens/reminders/ReminderFormScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { RejectedCallMessageScreen } from '@/screens/settings/RejectedCallMessageScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { VideoCallerScreen } from '@/screens/video/VideoCallerScreen';
import { VideoCallScreen } from '@/screens/video/VideoCallScreen';
import { usePreferencesStore } from '@/stores/preferences';

import { NO_HEADER, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { useAlertNotifications } from './useAlertNotifications';

export function SignedInNavigator() {
  const hasSeenPermissions = usePreferencesStore((state) => state.hasSeenPermissions);
  useSessionRenewal();
  useAccountLanguageSync();
  useAlertNotifications();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {!hasSeenPermissions && (
        <Stack.Screen name="Permissions" component={PermissionsScreen} options={NO_HEADER} />
      )}
      <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
      <Stack.Screen name="PairPhone" component={PairPhoneScreen} />
      <Stack.Screen name="Invites" component={InvitesScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="AlertChannels" component={AlertChannelsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />

      <Stack.Group screenLayout={({ children }) => <PhoneScope>{children}</PhoneScope>}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="ContactForm" component={ContactFormScreen} />
        <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RejectedCallMessage" component={RejectedCallMessageScreen} />
        <Stack.Screen name="ListedNumbers" component={ListedNumbersScreen} />
        <Stack.Screen name="ListedNumberForm" component={ListedNumberFormScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="CallHistory" component={CallHistoryScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Location" component={LocationScreen} options={NO_HEADER} />
        <Stack.Screen name="Geofences" component={GeofencesScreen} />
        <Stack.Screen name="GeofenceForm" component={GeofenceFormScreen} />
        <Stack.Screen name="Caregivers" component={CaregiversScreen} />
        <Stack.Screen name="InviteForm" component={InviteFormScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="PhoneDetails" component={PhoneDetailsScreen} />
        <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
        <Stack.Screen name="ReplacePhone" component={ReplacePhoneScreen} />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => <PhoneScope allowsContactRole>{children}</PhoneScope>}
      >
        <Stack.Screen name="VideoCaller" component={VideoCallerScreen} />
        <Stack.Screen
          name="VideoCall"
          component={VideoCallScreen}
          options={{ ...NO_HEADER, gestureEnabled: false, animation: 'fade' }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
