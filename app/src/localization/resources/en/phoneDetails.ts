export const phoneDetails = {
  title: 'Phone details',
  number: 'Their phone number',
  numberHint: 'Lets caregivers call from this app.',
  saved: 'Phone details saved',
  ownerActions: 'For owners',
  timeZone: {
    title: 'Time zone',
    search: 'Search city or country',
    hint: 'Choose a city in the country where {{seniorName}} is. The country decides the emergency numbers.',
    noMatchTitle: 'No city found',
    noMatchMessage: 'Each time zone is listed under one city. Try the name of the country.',
    confirmTitle: 'Use {{city}} time?',
    sameRegionMessage: 'Reminders and quiet hours will follow the clock there.',
    newRegionMessage:
      'This also changes the country to {{country}}. The phone will use its emergency numbers, and read numbers without a country code as local to it. Only continue if {{seniorName}} is there.\n\nReminders and quiet hours will follow the clock there.',
    confirm: 'Change',
    saved: 'Time zone changed',
  },
  replace: {
    title: 'Replace phone',
    detail: 'Move everything to a new phone',
    heading: "Enter the new phone's code",
    oldDevice: 'The old phone disconnects',
    oldDeviceDetail: 'It will send no more alerts, so make sure {{seniorName}} has the new one.',
    retainedData: 'Everything moves over',
    retainedDataDetail: 'Contacts, reminders, settings, history and caregivers',
    submit: 'Switch to the new phone',
    done: "{{seniorName}}'s new phone is paired",
  },
  remove: {
    title: 'Remove phone',
    detail: 'Delete it from Kinline, for everyone',
    confirmTitle: "Remove {{seniorName}}'s phone?",
    confirmMessage:
      "Nobody will get alerts about {{seniorName}} any more, even for emergencies. The contacts, reminders, photos and history are deleted for every caregiver. This can't be undone.",
  },
};
