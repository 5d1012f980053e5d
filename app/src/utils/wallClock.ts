import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/**
 * What a clock on the wall shows, held as a UTC value. The server does all time zone arithmetic,
 * so the app only ever adds a known offset.
 */
export type WallClock = Dayjs;

/** Reads a `YYYY-MM-DD` date, or an instant that the server sent with a managed phone's offset. */
export function parseWallClock(isoText: string): WallClock {
  return dayjs.utc(isoText.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length));
}

/** Reads an `HH:mm` time of day. */
export function parseClockTime(time: string): WallClock {
  return dayjs.utc(`2000-01-01T${time}`);
}

/** Converts `instant` to the clock at `utcOffsetMin`; by default, the caregiver's own. */
export function toWallClock(
  instant: string | number,
  utcOffsetMin = dayjs(instant).utcOffset(),
): WallClock {
  return dayjs.utc(instant).add(utcOffsetMin, 'minute');
}

export function countDaysBetween(earlier: WallClock, later: WallClock): number {
  return later.startOf('day').diff(earlier.startOf('day'), 'day');
}
