export const common = {
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  decrease: 'Decrease: {{name}}',
  delete: 'Delete',
  done: 'Done',
  increase: 'Increase: {{name}}',
  loadFailed: "This didn't load",
  loading: 'Loading',
  notFound: 'Not here any more',
  retry: 'Retry',
  retrying: 'Trying again…',
  save: 'Save',
  saveChanges: 'Save changes',
};

export const connection = {
  offline: "You're offline",
  lastUpdated: 'Last updated {{time}}',
  editsDisabled: 'You can make changes once you reconnect.',
};

export const sync = {
  applied: 'Now on the phone',
  pending: 'Pending on phone',
  failed: 'Not applied',
  failedTitle: "Your changes aren't on the phone",
  failedMessage: "{{name}}'s phone couldn't apply them.",
};

export const tabs = {
  phones: 'Phones',
  alerts: 'Alerts',
  account: 'Account',
};

export const forms = {
  codeIncomplete: 'Enter all {{length}} characters',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: "What you changed here hasn't been saved.",
  keepEditing: 'Keep editing',
  hidePassword: 'Hide what I typed',
  showPassword: 'Show what I typed',
};

export const photo = {
  choose: 'Choose photo',
  take: 'Take photo',
  remove: 'No photo',
};

export const upload = {
  inProgress: 'Uploading',
  failed: "The upload didn't work",
};

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  seconds: '{{seconds}}\u00a0s',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h\u00a0{{minutes}}\u00a0min',
  zoneAhead: "{{name}}'s time · {{difference}} ahead",
  zoneBehind: "{{name}}'s time · {{difference}} behind",
};

export const permissionBanner = {
  allow: 'Allow',
  openSettings: 'Open settings',
  notifications: {
    title: 'Notifications are off',
    message: "This phone won't tell you about an emergency call.",
  },
  camera: {
    title: 'No camera access',
    message: "You can't take photos or be seen on video calls.",
  },
  microphone: {
    title: 'No microphone access',
    message: "You can't record reminders or be heard on video calls.",
  },
  contacts: {
    title: 'No access to contacts',
    message: "You can't import people from your address book.",
  },
};
