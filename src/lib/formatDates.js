import { getDay } from 'arcbook-functions/domain/days.js';
import { DateTime } from 'luxon';

const LOCALE = 'en-US';

/** Formats a "YYYY-MM-DD" day with Luxon `tokens`. */
export function formatDayAs(day, tokens) {
  return DateTime.fromISO(day, { zone: 'utc', locale: LOCALE }).toFormat(tokens);
}

/** "Jan 8", with the year when it is not the current one. */
export function formatDay(day) {
  const isCurrentYear = day.startsWith(String(new Date().getFullYear()));
  return formatDayAs(day, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDayWithWeekday(day) {
  return `${formatDayAs(day, 'EEE')}, ${formatDay(day)}`;
}

export function formatDayRange({ firstDay, lastDay }) {
  if (firstDay === lastDay) return formatDay(firstDay);
  const isOneYear = firstDay.slice(0, 4) === lastDay.slice(0, 4);
  if (isOneYear) return `${formatDayAs(firstDay, 'MMM d')} – ${formatDay(lastDay)}`;
  return [firstDay, lastDay].map((day) => formatDayAs(day, 'MMM d, yyyy')).join(' – ');
}

export function formatTime(time) {
  return DateTime.fromMillis(time, { locale: LOCALE }).toFormat('h:mm a');
}

export function formatDateTime(time) {
  return `${formatDayWithWeekday(getDay(time))}, ${formatTime(time)}`;
}
