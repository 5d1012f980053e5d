import { NavigationContainer } from '@react-navigation/native';
import { render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Stack } from '@/navigation/stack';

import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

const announceMessage = jest.mocked(AccessibilityInfo).announceForAccessibility;

beforeEach(() => announceMessage.mockClear());

function AnnouncingScreen({ route }: { route: { name: string } }) {
  useAnnouncement(route.name);
  return null;
}

test('only the top screen of the stack is announced', () => {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Invites' }, { name: 'About' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Invites" component={AnnouncingScreen} />
        <Stack.Screen name="About" component={AnnouncingScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(announceMessage.mock.calls).toEqual([['About']]);
});

test('useChangeAnnouncement announces every message after the initial one', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '2' });

  rerender('3');
  rerender('2');

  expect(announceMessage.mock.calls).toEqual([['3'], ['2']]);
});
