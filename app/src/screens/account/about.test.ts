import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestApp, pressButton } from '@test/createTestApp';

test.each([
  ['Urbanist', /^Copyright 2021 The Urbanist Project Authors/],
  ['Material Icons', /^TERMS AND CONDITIONS FOR USE/],
  ['@babel/runtime', /^Permission is hereby granted/],
])('the license of %s is readable offline', async (name, expectedText) => {
  const app = createTestApp();
  app.api.isReachable = false;
  await app.renderScreen('About');

  await pressButton(new RegExp(name));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("the OpenStreetMap credit opens the project's copyright page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await createTestApp().renderScreen('About');

  fireEvent.press(await screen.findByRole('link', { name: /OpenStreetMap/ }));

  expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
