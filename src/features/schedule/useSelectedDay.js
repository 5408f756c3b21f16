import { getDayStart, isDay } from 'arcbook-functions/domain/days.js';
import { dueAtField } from 'arcbook-functions/domain/edits/scheduleEdits.js';
import { useRouteParams } from '../../hooks/useRouteParams.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns [selectedDay, selectDay]: the route's `day` param if it is a valid due date, or today. */
export function useSelectedDay() {
  const today = useToday();
  const [{ day }, setParams] = useRouteParams();
  const isValid = isDay(day) && dueAtField.safeParse(getDayStart(day)).success;
  return [isValid ? day : today, (nextDay) => setParams({ day: nextDay })];
}
