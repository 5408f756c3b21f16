import { ASSISTANT_COACH, HEAD_COACH } from '../testLogins.js';

export const FIRST_WORKOUT_DAY = -69;

const DAILY_MAKES_REVISION_DAY = -45;
const NOTICE_DAYS = 2;

/** Wednesday and Sunday are rest days. */
function listRoutinePlans({ workouts, freeThrowDrill }, day, weekday) {
  const dailyMakes =
    day < DAILY_MAKES_REVISION_DAY ? workouts.originalDailyMakes : workouts.dailyMakes;
  const plansByWeekday = {
    Monday: [{ workout: dailyMakes }],
    Tuesday: [
      { workout: workouts.perimeter, isAssigned: (player) => !player.isPostPlayer },
      { workout: workouts.post, isAssigned: (player) => player.isPostPlayer },
    ],
    Thursday: [{ workout: workouts.gameSpeed }],
    Friday: [{ drill: freeThrowDrill }],
    Saturday: [{ workout: dailyMakes }],
  };
  return (plansByWeekday[weekday] ?? []).map((plan) => ({ ...plan, days: [day] }));
}

/** These ignore the weekday, so that there is open work whenever the data is loaded. */
function listUpcomingPlans(library) {
  const { workouts, freeThrowDrill } = library;
  return [
    { workout: workouts.dailyMakes, days: [0] },
    { workout: workouts.gameSpeed, days: [1] },
    { drill: freeThrowDrill, days: [3, 10, 17, 24], coach: ASSISTANT_COACH },
    ...listRoutinePlans(library, 4, 'Tuesday'),
    { workout: workouts.gameSpeed, days: [9] },
  ];
}

function isAvailable({ addedAt, removedAt, injuryDays }, createdAt, day) {
  const isOnRoster = addedAt <= createdAt && (removedAt === null || createdAt < removedAt);
  const isInjured = injuryDays && day >= injuryDays.first && day <= injuryDays.last;
  return isOnRoster && !isInjured;
}

export function buildVarsitySchedule(calendar, library, players) {
  const plans = [];
  for (let day = FIRST_WORKOUT_DAY; day < 0; day += 1) {
    plans.push(...listRoutinePlans(library, day, calendar.getWeekday(day)));
  }
  plans.push(...listUpcomingPlans(library));

  return plans.map(({ workout, drill, days, coach, isAssigned = () => true }, index) => {
    const creationDay = Math.min(days[0] - NOTICE_DAYS, -1);
    const createdAt = calendar.getTime(creationDay, `20:${10 + (index % 50)}`);
    return {
      workout,
      drill,
      createdAt,
      coach: coach ?? workout?.owner ?? HEAD_COACH,
      players: players.filter(
        (player) => isAssigned(player) && isAvailable(player, createdAt, days[0]),
      ),
      dueTimes: days.map((day) => calendar.getTime(day, '19:00')),
    };
  });
}
