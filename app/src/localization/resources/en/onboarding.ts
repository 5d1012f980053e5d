export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  pairing: {
    title: 'Their phone,\nin your hands',
    message: 'Pair it once with a short code, then look after every setting from here.',
  },
  contacts: {
    title: 'One tap on a face\nmakes the call',
    message: 'Choose who appears on their phone, from wherever you are.',
  },
  alerts: {
    title: "Know when\nyou're needed",
    message: 'Hear about an emergency call, a low battery or days without a chat.',
  },
  sample: {
    paired: 'Paired',
    added: 'Leo added',
    day: 'Friday afternoon',
    emergencyButton: 'Emergency',
    emergency: 'Rose made an emergency call',
    battery: "Rose's battery is at 15%",
    location: 'Rose is at home',
  },
};
