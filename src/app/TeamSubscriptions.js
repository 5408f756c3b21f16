import { addDays } from 'arcbook-functions/domain/days.js';
import { useLibrary } from '../features/library/services.js';
import { useRecentLedgers } from '../features/results/useRecentLedgers.js';
import { useRoster } from '../features/roster/services.js';
import { useActiveAssignments, useWeekAssignments } from '../features/schedule/services.js';
import { useTeamCoaches } from '../features/teams/services.js';
import { useToday } from '../hooks/useToday.js';

/** Keeps the team's lists live, so that a screen not yet opened also works offline. */
export function TeamSubscriptions() {
  const today = useToday();
  useRoster();
  useTeamCoaches();
  useLibrary();
  useActiveAssignments();
  useWeekAssignments(today);
  useWeekAssignments(addDays(today, 7));
  useRecentLedgers();
  return null;
}
