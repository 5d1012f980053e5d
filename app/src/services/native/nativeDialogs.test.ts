import { Alert } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

const OPTIONS = {
  title: 'Delete Leo?',
  message: 'Their picture disappears.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves with %s', async (label, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find(({ text }) => text === label)?.onPress?.();
  });

  expect(await nativeDialogs.requestConfirmation(OPTIONS)).toBe(expected);
});

test('dismissing the dialog resolves with false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await nativeDialogs.requestConfirmation(OPTIONS)).toBe(false);
});
