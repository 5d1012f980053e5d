import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { sendHeartbeat } from '@/api/generated/commands';
import { registerDevice, renewPairingCode } from '@/api/generated/devices';
import { sendRequest } from '@/api/httpClient';
import { getRegionCode } from '@/localization/locale';

import { useSimulator } from './simulatorContext';
import { API_URL } from '../../apiUrl';
import { REPORTS_STORAGE_KEY } from '../core/ReportQueue';

const TOKEN_STORAGE_KEY = 'deviceToken';
const TOKEN_QUERY_KEY = ['deviceToken'];
const OWN_NUMBER = '+12025550100';
const POLL_INTERVAL_MS = 2_000;

export interface OutboxMessage {
  channel: 'email' | 'sms' | 'push';
  to: string;
  text: string;
}

/** The stored device token. Without one, it registers a device. */
export function useDeviceToken() {
  return useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => localStorage.getItem(TOKEN_STORAGE_KEY) ?? registerAndStoreToken(),
  });
}

async function registerAndStoreToken(): Promise<string> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { deviceToken } = await registerDevice(
    { timeZone, regionCode: getRegionCode() ?? 'US', number: OWN_NUMBER },
    { baseURL: API_URL },
  );
  localStorage.setItem(TOKEN_STORAGE_KEY, deviceToken);
  return deviceToken;
}

/** Returns a function that erases the device's data, after which it registers again. */
export function useResetDevice(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
    localStorage.removeItem(REPORTS_STORAGE_KEY);
    void queryClient.resetQueries({ queryKey: TOKEN_QUERY_KEY });
  }, [queryClient]);
}

/** A pairing code, renewed when it expires. Null if the device is already paired. */
export function usePairingCode() {
  const { phone, deviceToken } = useSimulator();
  return useQuery({
    queryKey: ['pairingCode', deviceToken],
    async queryFn() {
      const { paired } = await sendHeartbeat(phone.requestOptions);
      return paired ? null : renewPairingCode(phone.requestOptions);
    },
    refetchInterval({ state: { data } }) {
      if (!data) return false;
      return Math.max(Date.parse(data.pairingExpiresAt) - Date.now(), POLL_INTERVAL_MS);
    },
  });
}

export function useAudioClip(url: string) {
  const { phone } = useSimulator();
  return useQuery({
    queryKey: ['audioClip', url],
    // An audio element cannot send the device token, so it gets the clip as an object URL.
    queryFn: async () =>
      URL.createObjectURL(
        await sendRequest<Blob>({ url, responseType: 'blob' }, phone.requestOptions),
      ),
    gcTime: Infinity,
  });
}

/** What the development server's fake gateways were given, newest first. */
export function useOutbox() {
  return useQuery({
    queryKey: ['outbox'],
    queryFn: () =>
      sendRequest<{ items: OutboxMessage[] }>({ baseURL: API_URL, url: '/dev/outbox' }),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}
