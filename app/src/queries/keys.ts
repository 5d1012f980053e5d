export type PhoneResource =
  | 'activity'
  | 'auditEvents'
  | 'calls'
  | 'commands'
  | 'contacts'
  | 'emergency'
  | 'geofences'
  | 'listedNumbers'
  | 'members'
  | 'reminders'
  | 'settings'
  | 'summary';

export const PHONE_SCOPE = 'phone';

/** A query may append its own parameters, such as a filter, to one of these keys. */
export const queryKeys = {
  account: ['account'],
  alerts: ['alerts'],
  channels: ['channels'],
  invites: ['invites'],
  mapArchives: ['mapArchives'],
  phones: ['phones'],
  timeZones: ['timeZones'],
  phoneResource: (phoneId: string, resource: PhoneResource) => [PHONE_SCOPE, phoneId, resource],
};
