import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ActivityResponse } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import { serveActivity } from '@test/resources/callHistory';
import { PHONE_ID } from '@test/resources/phones';
import { buildSettings, serveSettings } from '@test/resources/settings';

async function renderActivity(overrides?: Partial<ActivityResponse>, settings = buildSettings()) {
  const { api, renderScreen } = createTestApp();
  serveActivity(api, overrides);
  serveSettings(api, settings);
  await renderScreen('Activity', { phoneId: PHONE_ID });
}

test('each bar is labelled with its day and call count', async () => {
  await renderActivity();

  expect(await screen.findByLabelText('Friday, January 1: 2 calls')).toBeVisible();
});

test('the 30-day period has 30 bars', async () => {
  await renderActivity();

  fireEvent.press(await screen.findByRole('radio', { name: '30 days' }));

  await screen.findByText('60 calls');
  expect(screen.getAllByLabelText(/: 2 calls$/)).toHaveLength(30);
});

test.each([
  [10, 'Up 4 this week'],
  [14, 'Same as last week'],
  [20, 'Down 6 this week'],
])('14 calls after %i read "%s"', async (previousCallCount, expected) => {
  await renderActivity({ previousCallCount });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('no trend is shown after a period without calls', async () => {
  await renderActivity({ previousCallCount: 0 });

  await screen.findByText('14 calls');
  expect(screen.queryByText(/this week/)).toBeNull();
});

test('night calls are counted', async () => {
  await renderActivity({ nightCallCount: 3 });

  expect(await screen.findByText('3 calls made at night')).toBeVisible();
});

test('the stepper saves noCallsDays', async () => {
  const settings = buildSettings({ noCallsDays: 3 });
  await renderActivity({}, settings);

  await pressButton('Increase: Tell me after no calls for');

  await waitFor(() => expect(settings.noCallsDays).toBe(4));
});
