import { addDays, countDaysBetween, getDay } from 'arcbook-functions/domain/days.js';
import { DateTime } from 'luxon';

/** Converts between times and day offsets from `now`, in this machine's time zone. */
export function createCalendar(now) {
  const today = getDay(now);
  return {
    now,
    /** `clockTime` is "HH:mm". */
    getTime: (day, clockTime) => DateTime.fromISO(`${addDays(today, day)}T${clockTime}`).toMillis(),
    getDayOffset: (time) => countDaysBetween(today, getDay(time)),
    getWeekday: (day) => DateTime.fromISO(addDays(today, day), { locale: 'en' }).weekdayLong,
  };
}
