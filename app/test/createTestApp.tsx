import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { httpClient } from '@/api/httpClient';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import { useConnectionStore } from '@/stores/connection';
import { usePreferencesStore } from '@/stores/preferences';

import { FakeSocketServer } from './FakeSocketServer';
import { InMemoryApiServer } from './InMemoryApiServer';
import { buildAccount, serveAccount } from './resources/account';
import { buildPhone, servePhones } from './resources/phones';
import { createFakeServices } from './services';

/** The whole app on in-memory servers, signed in as the owner of one phone. */
export function createTestApp() {
  const api = new InMemoryApiServer();
  const socket = new FakeSocketServer();
  const services = createFakeServices(socket);

  httpClient.defaults.adapter = api.adapter;
  serveAccount(api, buildAccount());
  servePhones(api, [buildPhone()]);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    hasSeenOnboarding: true,
    hasSeenPermissions: true,
  });

  async function renderApp(): Promise<void> {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  async function renderScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await renderApp();
    await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  }

  return { api, socket, services, renderApp, renderScreen };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
