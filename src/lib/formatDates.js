import { getDay } from 'arcbook-functions/domain/days.js';
import { timeFormat, utcFormat } from 'd3-time-format';

const TIME_SPECIFIER = '%-I:%M %p';

/** Formats a "YYYY-MM-DD" day with a strftime `specifier`. */
export function formatDayAs(day, specifier) {
  return utcFormat(specifier)(new Date(day));
}

export function formatDayWithYear(day) {
  return formatDayAs(day, '%b %-d, %Y');
}

/** "Jan 8", with the year when it is not the current one. */
export function formatDay(day) {
  const isCurrentYear = day.startsWith(String(new Date().getFullYear()));
  return isCurrentYear ? formatDayAs(day, '%b %-d') : formatDayWithYear(day);
}

export function formatDayWithWeekday(day) {
  return `${formatDayAs(day, '%a')}, ${formatDay(day)}`;
}

export function formatDayRange({ firstDay, lastDay }) {
  if (firstDay === lastDay) return formatDay(firstDay);
  const isOneYear = firstDay.slice(0, 4) === lastDay.slice(0, 4);
  if (isOneYear) return `${formatDayAs(firstDay, '%b %-d')} – ${formatDay(lastDay)}`;
  // With no-break spaces, this longest form wraps only at the dash.
  return [firstDay, lastDay].map((day) => formatDayAs(day, '%b\u00A0%-d,\u00A0%Y')).join(' – ');
}

export function formatTime(time) {
  return timeFormat(TIME_SPECIFIER)(new Date(time));
}

/** Formats an "HH:mm" time of day. */
export function formatClockTime(clockTime) {
  return utcFormat(TIME_SPECIFIER)(new Date(`1970-01-01T${clockTime}:00Z`));
}

export function formatDateTime(time) {
  return `${formatDayWithWeekday(getDay(time))}, ${formatTime(time)}`;
}
