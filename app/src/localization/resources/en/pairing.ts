export const pairing = {
  title: 'Pair a phone',
  heading: 'Enter the code on their phone',
  codeHint: 'It has 8 characters and lasts 15 minutes.',
  code: 'Pairing code',
  sampleCodeLabel: 'Example code',
  seniorName: 'Their name',
  consent:
    "You and the caregivers you invite will see this phone's location, battery and call history. Its user, or whoever decides for them, should agree first.",
  submit: 'Pair phone',
};
