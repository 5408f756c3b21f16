import { DateTime } from 'luxon';
import { ASSISTANT_COACH, HEAD_COACH } from '../testLogins.js';
import { buildJuniorVarsityWorkout, buildVarsityLibrary } from './library.js';
import { JUNIOR_VARSITY_PLAYERS, VARSITY_PLAYERS } from './players.js';
import { buildRoster } from './roster.js';
import { createSetSimulator } from './simulateSets.js';
import { buildVarsitySchedule, FIRST_WORKOUT_DAY } from './varsitySchedule.js';

/** Returns a label such as "2026–27". A season starts in July. */
function getSeasonLabel(now) {
  const start = DateTime.fromMillis(now).minus({ months: 6 });
  return `${start.year}–${start.plus({ years: 1 }).toFormat('yy')}`;
}

export function buildVarsitySeason(calendar) {
  const teamId = 'demo-varsity';
  const firstDay = FIRST_WORKOUT_DAY - 3;
  const library = buildVarsityLibrary(teamId);
  const players = buildRoster(calendar, VARSITY_PLAYERS, firstDay);
  return {
    teamId,
    teamFields: { name: 'Eastlake Varsity', season: getSeasonLabel(calendar.now) },
    now: calendar.now,
    createdAt: calendar.getTime(firstDay, '15:30'),
    headCoach: HEAD_COACH,
    assistants: [{ ...ASSISTANT_COACH, addedAt: calendar.getTime(firstDay, '18:40') }],
    players,
    drills: library.drills,
    workouts: Object.values(library.workouts),
    schedule: buildVarsitySchedule(calendar, library, players),
    getSets: createSetSimulator(calendar, 23),
  };
}

export function buildJuniorVarsitySeason(calendar) {
  const teamId = 'demo-jv';
  const firstDay = -28;
  const workout = buildJuniorVarsityWorkout(teamId);
  const players = buildRoster(calendar, JUNIOR_VARSITY_PLAYERS, firstDay);
  const weeklySeries = {
    coach: HEAD_COACH,
    createdAt: calendar.getTime(firstDay, '17:00'),
    workout,
    players,
    dueTimes: [-25, -18, -11, -4, 3, 10].map((day) => calendar.getTime(day, '17:30')),
  };
  return {
    teamId,
    teamFields: { name: 'Eastlake JV', season: getSeasonLabel(calendar.now) },
    now: calendar.now,
    createdAt: calendar.getTime(firstDay, '15:45'),
    headCoach: HEAD_COACH,
    assistants: [],
    players,
    drills: workout.drills,
    workouts: [workout],
    schedule: [weeklySeries],
    getSets: createSetSimulator(calendar, 8),
  };
}
