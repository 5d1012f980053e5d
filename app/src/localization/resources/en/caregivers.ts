export const caregivers = {
  title: 'Caregivers',
  careTeam: 'Care team',
  invited: 'Invited',
  videoCallers: 'Video callers',
  ownName: '{{name}} (you)',
  role: {
    owner: 'Owner',
    comanager: 'Co-manager',
    contact: 'Video calls only',
  },
  singleCaregiverTitle: 'Share the care',
  singleCaregiverMessage:
    "With a second caregiver, an alert still reaches someone when you can't look.",
  invite: 'Invite a caregiver',
  inviteSent: 'Invite sent to {{email}}',
  expired: 'Expired',
  resend: 'Resend',
  resendTitle: 'Send the invite again?',
  resendMessage: '{{email}} gets a new e-mail, and 7 days to accept.',
  revoke: 'Revoke',
  revokeTitle: 'Revoke this invite?',
  revokeMessage: '{{email}} will no longer be able to accept it.',
  changeRole: {
    owner: {
      action: 'Make owner',
      title: 'Make {{name}} an owner?',
      message:
        "{{name}} will be able to remove caregivers, including you, and to replace or remove {{seniorName}}'s phone. You stay an owner too.",
    },
    comanager: {
      action: 'Make co-manager',
      title: 'Make {{name}} a co-manager?',
      message:
        "{{name}} keeps the alerts and settings, but can no longer remove caregivers, or replace or remove {{seniorName}}'s phone.",
    },
  },
  remove: 'Remove',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    "{{name}} stops seeing {{seniorName}}'s location and calls at once, and gets no more alerts, even for emergencies. Any invites they sent are revoked.",
  removeCallerMessage:
    '{{name}} will no longer be able to video call {{seniorName}}. Their contact stays on the phone.',
  leave: 'Leave the care team',
  leaveDetail: 'Stop seeing this phone and its alerts',
  leaveTitle: "Leave {{seniorName}}'s care team?",
  leaveMessage:
    "You'll get no more alerts about {{seniorName}}, even for emergencies. To come back, you'll need a new invite.",
  leaveConfirm: 'Leave',
  lastOwnerTitle: "You're the only owner",
  lastOwnerMessage:
    "{{seniorName}}'s phone always needs one. To leave, make another caregiver an owner first.",
  form: {
    email: 'Their e-mail',
    emailHint: 'They sign in to Kinline with this address, and have 7 days to accept.',
    accessTitle: 'As a co-manager, they will',
    location: 'See where {{seniorName}} is',
    locationDetail: 'And the call history. Invite only people you trust.',
    alerts: 'Get alerts',
    alertsDetail: 'Emergency calls, low battery and more',
    settings: 'Manage the phone',
    settingsDetail:
      "Contacts, reminders, settings and invites. They can't remove caregivers or the phone.",
    videoOnly: 'Only for video calls?',
    videoOnlyDetail: "Invite them from Contacts. They won't see the location or alerts.",
    submit: 'Send invite',
  },
};
