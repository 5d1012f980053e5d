import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import type { SocketClient } from '@/api/socketClient';
import { subscribeCacheToEvents } from '@/queries/socketEvents';
import { useServices } from '@/services';
import { useConnectionStore } from '@/stores/connection';
import { getSession, setSession } from '@/stores/session';

// On iOS, NetInfo would otherwise poll a Google host to test reachability.
configureNetInfo({ reachabilityShouldRun: () => false });

const SocketContext = createContext<SocketClient | null>(null);

/** Owns the signed-in account's one socket, and refetches whenever events may have been missed. */
export function RealtimeProvider({ children }: PropsWithChildren) {
  const { apiUrl, createSocketClient } = useServices();
  const queryClient = useQueryClient();
  const [socket] = useState(() =>
    createSocketClient({
      url: apiUrl,
      getToken: () => getSession()?.token,
      onUnauthenticated: () => setSession(null),
      onConnectionChange(isSocketConnected) {
        useConnectionStore.setState({ isSocketConnected });
        // After a disconnect, the refetch reveals whether the API is unreachable too.
        if (getSession()) void queryClient.invalidateQueries();
      },
    }),
  );

  useEffect(() => {
    const unsubscribe = subscribeCacheToEvents(socket, queryClient);
    socket.connect();
    return () => {
      unsubscribe();
      socket.disconnect();
    };
  }, [socket, queryClient]);

  useEffect(() => {
    function skipReconnectDelay() {
      if (useConnectionStore.getState().isSocketConnected) return;
      socket.disconnect();
      socket.connect();
    }
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') skipReconnectDelay();
    });
    const removeConnectionListener = useConnectionStore.subscribe((state, previousState) => {
      if (state.isApiReachable && !previousState.isApiReachable) skipReconnectDelay();
    });
    const removeNetworkListener = addNetworkListener(() => {
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    });
    return () => {
      appStateSubscription.remove();
      // A session that ends in the background must not leave polling paused for the next one.
      focusManager.setFocused(undefined);
      removeConnectionListener();
      removeNetworkListener();
    };
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket was called outside <RealtimeProvider>');
  return socket;
}
