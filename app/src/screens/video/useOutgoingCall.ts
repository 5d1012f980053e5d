import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isConnectionError } from '@/api/errors';
import { useSocket } from '@/providers/RealtimeProvider';
import { usePermission } from '@/queries/permissions';
import { usePhoneOnlineCheck } from '@/queries/videoCalls';
import { useServices } from '@/services';
import { CallSession } from '@/videoCalls/CallSession';

/** Places one call on mount, and ends it when the component unmounts or its screen is covered. */
export function useOutgoingCall(phoneId: string, quietHoursConfirmed: boolean) {
  const navigation = useNavigation();
  const socket = useSocket();
  const { videoCalling } = useServices();
  const checkPhoneOnline = usePhoneOnlineCheck(phoneId);
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');
  const [session] = useState(() => new CallSession(socket, randomUUID()));
  const snapshot = useStore(session.store);
  const hasMedia = snapshot.localMedia !== null;
  const isRinging = snapshot.state.status === 'ringing';

  const startCall = useEffectEvent(async () => {
    if (!(await checkPhoneOnline())) return session.endCall('offline');
    if (session.hasStatus('ended')) return;
    // A caller who cannot be heard would confuse the senior; one who cannot be seen can still talk.
    if (!(await microphone.requestPermission())) return session.endCall('microphoneDenied');
    if (session.hasStatus('ended')) return;
    const hasVideo = await camera.requestPermission();
    await session.placeCall({ phoneId, quietHoursConfirmed }, () =>
      videoCalling.openLocalMedia({ hasVideo }),
    );
  });

  // At sign-out, a layout effect is cleaned up before `RealtimeProvider` disconnects the socket.
  useLayoutEffect(() => {
    startCall().catch((error: unknown) =>
      session.endCall(isConnectionError(error) ? 'appOffline' : 'failed'),
    );
    return () => session.endCall('hungUp');
  }, [session]);

  useEffect(
    () => navigation.addListener('blur', () => session.endCall('hungUp')),
    [navigation, session],
  );

  useEffect(() => {
    if (hasMedia) return videoCalling.enterCallMode();
  }, [hasMedia, videoCalling]);

  useEffect(() => {
    if (isRinging) return videoCalling.startRingback();
  }, [isRinging, videoCalling]);

  return { ...snapshot, hangUp: () => session.endCall('hungUp') };
}
