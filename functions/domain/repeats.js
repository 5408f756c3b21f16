import { DateTime } from 'luxon';
import { addDays } from './days.js';

const INTERVAL_DAYS = { none: 0, daily: 1, weekly: 7 };

/**
 * Returns each occurrence's due time in epoch milliseconds. Every occurrence keeps the wall-clock
 * `time` ("HH:mm") of `timeZone`, across daylight saving changes too.
 */
export function getDueTimes({ day, time, repeat, occurrenceCount }, timeZone) {
  const length = repeat === 'none' ? 1 : occurrenceCount;
  return Array.from({ length }, (_, index) => {
    const dueDay = addDays(day, index * INTERVAL_DAYS[repeat]);
    return DateTime.fromISO(`${dueDay}T${time}`, { zone: timeZone }).toMillis();
  });
}
