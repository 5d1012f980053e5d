import { useRef } from 'react';

import type { Readings } from '../../core/SimulatedPhone';
import { useSimulator } from '../simulatorContext';

const DEBOUNCE_MS = 200;

/** Changes the readings at once, but sends only the last of a slider's many values. */
export function useReadingsUpdater(): (changes: Partial<Readings>) => void {
  const { phone } = useSimulator();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  return (changes) => {
    phone.store.setState(({ readings }) => ({ readings: { ...readings, ...changes } }));
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => void phone.updateReadings(changes), DEBOUNCE_MS);
  };
}
