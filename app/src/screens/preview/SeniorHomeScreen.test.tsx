import '@/localization/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';

import { PhoneFeature } from '@/api/types';
import { usePreferencesStore } from '@/stores/preferences';
import { DEFAULT_DISPLAY_SETTINGS } from '@/styles/seniorTheme';
import { parseWallClock } from '@/utils/wallClock';

import { SeniorHomeScreen, type SeniorHomeScreenProps } from './SeniorHomeScreen';

const LEO = { id: 'leo', name: 'Leo', number: '+12025550143', blocked: false, imageSource: null };
const TREMOR_SETTINGS = { ...DEFAULT_DISPLAY_SETTINGS, tremorMode: true };

function renderHomeScreen(overrides: Partial<SeniorHomeScreenProps> = {}) {
  render(
    <SeniorHomeScreen
      contacts={[LEO]}
      note="Drink some water"
      displaySettings={DEFAULT_DISPLAY_SETTINGS}
      featuresOff={[]}
      clock={parseWallClock('2027-01-08T17:41:00')}
      battery={{ batteryPct: 64, charging: false }}
      missedCallCount={2}
      {...overrides}
    />,
  );
}

describe.each([
  ['clock', () => screen.queryByText('Friday afternoon')],
  ['batteryLevel', () => screen.queryByLabelText('Battery 64%')],
  ['contactNames', () => screen.queryByText('Leo')],
  ['missedCalls', () => screen.queryByText('2 missed calls')],
  ['dialPad', () => screen.queryByLabelText('Dial a number')],
  ['reminders', () => screen.queryByText('Drink some water')],
] as const)('the %s feature', (feature, queryElement) => {
  it('is drawn when on', () => {
    renderHomeScreen();
    expect(queryElement()).toBeOnTheScreen();
  });

  it('is not drawn when off', () => {
    renderHomeScreen({ featuresOff: [feature] });
    expect(queryElement()).toBeNull();
  });
});

it('keeps the Emergency button with every feature off', () => {
  renderHomeScreen({ featuresOff: Object.values(PhoneFeature) });
  expect(screen.getByText('Emergency')).toBeOnTheScreen();
});

it('omits a blocked contact', () => {
  renderHomeScreen({ contacts: [{ ...LEO, blocked: true }] });
  expect(screen.queryByLabelText('Leo')).toBeNull();
});

it('omits an unknown battery level', () => {
  renderHomeScreen({ battery: { batteryPct: null, charging: false } });
  expect(screen.queryByLabelText(/Battery/)).toBeNull();
});

it('has no buttons without press handlers', () => {
  renderHomeScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

it.each([
  ['darkMode', { color: '#EEF4F4' }],
  ['highContrast', { color: '#000000' }],
  ['largeText', { fontSize: 23 }],
])('applies %s to names', (setting, expectedStyle) => {
  renderHomeScreen({ displaySettings: { ...DEFAULT_DISPLAY_SETTINGS, [setting]: true } });
  expect(screen.getByText('Leo')).toHaveStyle(expectedStyle);
});

it("ignores the caregiver's dark theme", () => {
  usePreferencesStore.setState({ theme: 'dark' });
  renderHomeScreen();
  expect(screen.getByText('Leo')).toHaveStyle({ color: '#1E232C' });
});

it('passes a tapped contact to onContactPress', async () => {
  const onContactPress = jest.fn();
  renderHomeScreen({ onContactPress });
  await userEvent.press(screen.getByRole('button', { name: 'Leo' }));
  expect(onContactPress).toHaveBeenCalledWith(LEO);
});

describe('in tremor mode', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('ignores a brief tap on a face', async () => {
    const onContactPress = jest.fn();
    renderHomeScreen({ displaySettings: TREMOR_SETTINGS, onContactPress });
    await userEvent.press(screen.getByRole('button', { name: 'Leo' }));
    expect(onContactPress).not.toHaveBeenCalled();
  });

  it('accepts a held press on a face', async () => {
    const onContactPress = jest.fn();
    renderHomeScreen({ displaySettings: TREMOR_SETTINGS, onContactPress });
    await userEvent.longPress(screen.getByRole('button', { name: 'Leo' }));
    expect(onContactPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a brief tap on Emergency', async () => {
    const onEmergencyPress = jest.fn();
    renderHomeScreen({ displaySettings: TREMOR_SETTINGS, onEmergencyPress });
    await userEvent.press(screen.getByRole('button', { name: 'Emergency' }));
    expect(onEmergencyPress).toHaveBeenCalledTimes(1);
  });
});
