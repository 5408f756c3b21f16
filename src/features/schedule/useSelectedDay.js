import { useRoute } from '@react-navigation/native';
import { getDayStart, isDay } from 'arcbook-functions/domain/days.js';
import { dueAtField } from 'arcbook-functions/domain/edits/scheduleEdits.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns the route's `day` param if it is a valid due date, and otherwise today. */
export function useSelectedDay() {
  const today = useToday();
  const day = useRoute().params?.day;
  return isDay(day) && dueAtField.safeParse(getDayStart(day)).success ? day : today;
}
