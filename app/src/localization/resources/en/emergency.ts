export const emergency = {
  title: 'Emergency',
  cap: 'Always put through',
  capDetail_one: 'The first call in an hour',
  capDetail_other: 'The first {{count}} calls in an hour',
  modesTitle: 'After that',
  modes: {
    normal: { title: 'Dial as normal', detail: 'Every call goes straight through' },
    confirm: { title: 'Confirm before dialling', detail: '{{name}} has 30 seconds to cancel' },
    caregiversFirst: {
      title: 'Call caregivers first',
      detail: 'Emergency services if nobody answers',
    },
    subscription: { title: 'Emergency subscription', detail: 'A response service takes the call' },
  },
  subscriptionActive: 'Active on this phone',
  subscriptionInactive: 'Not active on this phone',
  noCaregiverNumber: 'No caregiver has a number',
  addNumber: 'Add your number',
  recipientsTitle: 'Who is told about every emergency call',
  ownName: '{{name}} (you)',
  channels: { push: 'notification', sms: 'text', email: 'e-mail' },
  channelList: 'By {{channels}}',
  list: '{{items}} and {{lastItem}}',
  confirmChoices: 'Save these choices',
  saved: 'Emergency choices saved',
  pendingMessage: "{{name}}'s phone hasn't picked up these choices yet.",
  storedChoices: 'Their choices',
  summary: {
    title: 'What will happen',
    everyCall: 'Every emergency call that {{name}} makes goes straight to emergency services.',
    firstCalls_one: 'The first emergency call in any hour goes straight to emergency services.',
    firstCalls_other:
      'The first {{count}} emergency calls in any hour go straight to emergency services.',
    confirm: 'After that, the phone waits 30 seconds, then dials unless {{name}} cancels.',
    caregiversFirst:
      "After that, the phone calls {{names}}. If nobody accepts with a key press in 60 seconds, it dials emergency services. Voicemail doesn't count.",
    noCaregiverNumber:
      'No caregiver has added a phone number, so later calls also go straight to emergency services.',
    subscription: 'After that, the phone calls the subscription service instead.',
    subscriptionInactive:
      "The subscription isn't active, so later calls also go straight to emergency services.",
    recipients:
      'Kinline alerts {{names}} about every call, even a cancelled one. If nobody responds in 5 minutes, it alerts every caregiver.',
    callback:
      "For 2 hours after a call is put through, anyone who isn't blocked can ring, so that help can call back.",
  },
};
