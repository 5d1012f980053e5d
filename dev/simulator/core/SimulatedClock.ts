import dayjs, { extend } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { createStore } from 'zustand/vanilla';

import { toWallClock, type WallClock } from '@/utils/wallClock';

extend(timezone);

/** The time that the phone shows and gives its calls. It keeps running after it is set. */
export class SimulatedClock {
  readonly store = createStore(() => ({ offsetMs: 0 }));

  getTime(): number {
    return Date.now() + this.store.getState().offsetMs;
  }

  /** Moves back to the last instant at which it was `time` (HH:mm), so no call is in the future. */
  setTimeOfDay(time: string, timeZone: string): void {
    const now = toZonedClock(Date.now(), timeZone);
    const day = time <= now.format('HH:mm') ? now : now.subtract(1, 'day');
    const instant = dayjs.tz(`${day.format('YYYY-MM-DD')} ${time}`, timeZone);
    this.store.setState({ offsetMs: instant.valueOf() - Date.now() });
  }

  resetTime(): void {
    this.store.setState({ offsetMs: 0 });
  }
}

export function toZonedClock(instant: number, timeZone: string): WallClock {
  return toWallClock(instant, dayjs(instant).tz(timeZone).utcOffset());
}
