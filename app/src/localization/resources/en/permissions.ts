export const permissions = {
  title: 'Let Kinline reach you',
  message: 'Allow what you want to use. You can change your mind later.',
  allowed: 'Allowed',
  refused: 'Not allowed',
  recommended: 'Most important',
  optional: 'Optional',
  continue: 'Continue',
  notifications: {
    title: 'Notifications',
    reason: 'Know at once about an emergency call or a low battery.',
    allow: 'Allow notifications',
  },
  camera: {
    title: 'Camera',
    reason: 'Be seen on video calls, and take photos of contacts.',
    allow: 'Allow camera',
  },
  microphone: {
    title: 'Microphone',
    reason: 'Be heard on video calls, and record reminders.',
    allow: 'Allow microphone',
  },
  contacts: {
    title: 'Address book',
    reason: 'Add contacts without typing. Only the people you choose leave this phone.',
    allow: 'Allow address book',
  },
};
