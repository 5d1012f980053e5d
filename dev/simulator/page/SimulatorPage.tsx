import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { QueryView } from '@/components/QueryView';
import { Column } from '@/components/Stack';
import { useTheme } from '@/styles/theme';
import { fontAssets } from '@/styles/typography';

import { useDeviceToken, useResetDevice } from './deviceQueries';
import { SimulatorContext } from './simulatorContext';
import { SimulatorLayout } from './SimulatorLayout';
import { API_URL } from '../../apiUrl';
import { Simulator } from '../core/Simulator';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, networkMode: 'always', refetchIntervalInBackground: true },
  },
});

export function SimulatorPage() {
  const [areFontsLoaded] = useFonts(fontAssets);
  const { colors } = useTheme();
  return (
    <QueryClientProvider client={queryClient}>
      <Column grow justify="center" style={{ backgroundColor: colors.background }}>
        {areFontsLoaded && <DeviceLoader />}
      </Column>
    </QueryClientProvider>
  );
}

function DeviceLoader() {
  return (
    <QueryView query={useDeviceToken()} skeleton={null}>
      {(deviceToken) => <RegisteredDevice key={deviceToken} deviceToken={deviceToken} />}
    </QueryView>
  );
}

function RegisteredDevice({ deviceToken }: { deviceToken: string }) {
  const [simulator] = useState(() => new Simulator(API_URL, deviceToken, localStorage));
  const isRevoked = useStore(simulator.phone.store, (state) => state.isRevoked);
  const resetDevice = useResetDevice();

  useEffect(() => {
    // Otherwise a reload would leave the server with a call that never ends.
    const endCall = () => simulator.calls.endCall();
    addEventListener('pagehide', endCall);
    simulator.start();
    return () => {
      removeEventListener('pagehide', endCall);
      simulator.stop();
    };
  }, [simulator]);

  useEffect(() => {
    if (isRevoked) resetDevice();
  }, [isRevoked, resetDevice]);

  return (
    <SimulatorContext value={simulator}>
      <SimulatorLayout />
    </SimulatorContext>
  );
}
