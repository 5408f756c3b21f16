import { isThreePointZone } from 'arcbook-functions/domain/enums.js';
import { getDeadline } from 'arcbook-functions/domain/statuses.js';
import { randomBinomial, randomInt, randomLcg, randomNormal } from 'd3-random';

const MINUTE_MS = 60_000;
const SET_DURATION_MS = 6 * MINUTE_MS;
const OFF_DRIBBLE_PENALTY = 0.07;
const DAILY_FORM_DEVIATION = 0.025;

const EFFORTS = {
  full: { drillCount: Infinity, attemptShare: 1 },
  short: { drillCount: Infinity, attemptShare: 0.5 },
  late: { drillCount: Infinity, attemptShare: 1, isLate: true },
  started: { drillCount: 1, attemptShare: 1 },
  skipped: { drillCount: 0 },
};
const UNRELIABLE_EFFORTS = ['short', 'late', 'started', 'skipped', 'skipped'];

function getBaseAccuracy({ accuracy }, { zone, shotType }) {
  const zoneAccuracy = isThreePointZone(zone) ? accuracy.three : accuracy[zone];
  return shotType === 'offdribble' ? zoneAccuracy - OFF_DRIBBLE_PENALTY : zoneAccuracy;
}

/** Returns a season's `getSets`, which draws from the profiles in players.js. */
export function createSetSimulator(calendar, seed) {
  const random = randomLcg(seed);
  const drawInteger = (min, max) => randomInt.source(random)(min, max)();
  const drawMakes = (attempted, accuracy) => randomBinomial.source(random)(attempted, accuracy)();
  const drawDailyForm = randomNormal.source(random)(0, DAILY_FORM_DEVIATION);

  function drawEffort(player, day) {
    if (day >= 0) return EFFORTS[player.effortsByDay[day] ?? 'skipped'];
    if (random() < player.reliability) return EFFORTS.full;
    return EFFORTS[UNRELIABLE_EFFORTS[drawInteger(0, UNRELIABLE_EFFORTS.length)]];
  }

  function drawStartTime(assignment, { isLate }) {
    if (isLate) return getDeadline(assignment) + drawInteger(0, 90 * MINUTE_MS);
    return Math.min(assignment.dueAt, calendar.now) - drawInteger(35 * MINUTE_MS, 240 * MINUTE_MS);
  }

  return function getSets(assignment, player) {
    const day = calendar.getDayOffset(assignment.dueAt);
    const effort = drawEffort(player, day);
    const startTime = drawStartTime(assignment, effort);
    const form = player.getForm(day) + drawDailyForm();

    return assignment.drills.slice(0, effort.drillCount).map((drill, index) => {
      const attempted = Math.round(drill.targetAttempts * effort.attemptShare);
      return {
        drillId: drill.drillId,
        zone: drill.zone,
        made: drawMakes(attempted, getBaseAccuracy(player, drill) + form),
        attempted,
        recordedAt: startTime + (index + 1) * SET_DURATION_MS,
      };
    });
  };
}
