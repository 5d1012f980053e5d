import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { useNow } from '@/hooks/useNow';
import type { SeniorContact } from '@/screens/preview/SeniorContactGrid';
import type { WallClock } from '@/utils/wallClock';

import { toZonedClock } from '../core/SimulatedClock';
import type { Simulator } from '../core/Simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('useSimulator was called outside <SimulatorContext>');
  return simulator;
}

export function usePhoneState() {
  return useStore(useSimulator().phone.store);
}

export function useCallState() {
  return useStore(useSimulator().calls.store);
}

export function usePhoneClock(timeZone: string): WallClock {
  const { offsetMs } = useStore(useSimulator().clock.store);
  const tickIntervalMs = 1_000;
  // The last tick precedes a newly set time; without the interval, 23:30 would first read 23:29.
  return toZonedClock(useNow(tickIntervalMs) + tickIntervalMs + offsetMs, timeZone);
}

export function usePhoneContacts(): SeniorContact[] {
  const simulator = useSimulator();
  const contacts = usePhoneState().config?.contacts;
  return useMemo(
    () =>
      (contacts ?? []).map((contact) => ({
        ...contact,
        imageSource: contact.photoUrl ? simulator.createMediaSource(contact.photoUrl) : null,
      })),
    [contacts, simulator],
  );
}
