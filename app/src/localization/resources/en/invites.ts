export const invites = {
  title: 'Invites',
  bannerTitle_one: 'You have an invite',
  bannerTitle_other: 'You have {{count}} invites',
  view: 'View',
  phoneName: "{{seniorName}}'s phone",
  sender: 'From {{name}}',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  caregiverAccess:
    "You'll get {{seniorName}}'s alerts, see the phone's location and calls, and help with contacts, reminders and settings.",
  contactAccess: "You'll be able to video call {{seniorName}} from this app.",
  accept: 'Accept',
  decline: 'Decline',
  declineTitle: 'Decline this invite?',
  declineMessage: "To join {{seniorName}}'s phone later, you'll need a new invite.",
  emptyTitle: 'No invites yet',
  emptyMessage:
    "Ask one of the phone's caregivers to invite you at {{email}}. The invite will appear here.",
  emailFallback: 'the e-mail you sign in with',
  refresh: 'Check again',
};
