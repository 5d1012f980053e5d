import { useEffect, useState } from 'react';

import type { VideoIncomingEvent } from '@/api/types';
import { CallSession } from '@/videoCalls/CallSession';

import { openSimulatorMedia } from './openSimulatorMedia';
import type { SimulatedPhone } from '../core/SimulatedPhone';

export interface IncomingCall extends VideoIncomingEvent {
  session: CallSession;
}

/** Returns the newest video call to `phone`, which may have ended, and auto-answers it if told to. */
export function useIncomingCall(phone: SimulatedPhone): IncomingCall | null {
  const [call, setCall] = useState<IncomingCall | null>(null);

  useEffect(
    () =>
      phone.socket.subscribe('video:incoming', (event) => {
        const session = new CallSession(phone.socket, event.callId);
        session.receiveCall(event.iceServers);
        setCall({ ...event, session });
      }),
    [phone],
  );

  useEffect(() => {
    if (!call) return;
    const unsubscribe = phone.store.subscribe(({ isConnected }) => {
      if (!isConnected) call.session.endCall('connectionLost');
    });
    return () => {
      unsubscribe();
      call.session.endCall('hungUp');
    };
  }, [phone, call]);

  useEffect(() => {
    const delaySec = phone.store.getState().config?.settings.autoAnswerDelaySec;
    if (!call?.autoAnswer || delaySec === undefined) return;
    const answerCall = () => void call.session.answerCall(openSimulatorMedia);
    const timer = setTimeout(answerCall, delaySec * 1000);
    return () => clearTimeout(timer);
  }, [phone, call]);

  return call;
}
