import { ASSISTANT_COACH } from '../testLogins.js';

const DRILLS = {
  formShooting: {
    name: 'Form shooting',
    zone: 'paint',
    shotType: 'catch',
    targetAttempts: 15,
    notes: 'One hand, four feet out. Hold the follow-through until the ball lands.',
  },
  dropSteps: {
    name: 'Drop steps and hooks',
    zone: 'paint',
    shotType: 'offdribble',
    targetAttempts: 30,
    timeLimitMin: 6,
    notes: 'Fifteen from each block. One hard dribble, chin the ball.',
  },
  floaters: {
    name: 'Floaters',
    zone: 'paint',
    shotType: 'offdribble',
    targetAttempts: 20,
    notes: 'Alternate one-foot and two-foot take-offs.',
  },
  elbowJumpers: {
    name: 'Elbow to elbow',
    zone: 'midrange',
    shotType: 'catch',
    targetAttempts: 30,
    timeLimitMin: 4,
    notes: 'Plant the inside foot and square up on the catch.',
  },
  shortCorners: {
    name: 'Short-corner jumpers',
    zone: 'midrange',
    shotType: 'catch',
    targetAttempts: 20,
  },
  pullUps: {
    name: 'One-dribble pull-ups',
    zone: 'midrange',
    shotType: 'offdribble',
    targetAttempts: 24,
    notes: 'Shot fake first. Twelve going left, twelve going right.',
  },
  cornerThrees: {
    name: 'Corner drift threes',
    zone: 'corner3',
    shotType: 'catch',
    targetAttempts: 30,
    timeLimitMin: 5,
    notes: 'Start on the wing and drift as the passer drives baseline.',
  },
  wingThrees: {
    name: 'Wing spot-ups',
    zone: 'wing3',
    shotType: 'catch',
    targetAttempts: 25,
    notes: 'Hands and feet ready before the pass.',
  },
  trailThrees: { name: 'Trail threes', zone: 'top3', shotType: 'catch', targetAttempts: 10 },
  screenThrees: {
    name: 'Ball-screen threes',
    zone: 'top3',
    shotType: 'offdribble',
    targetAttempts: 20,
    timeLimitMin: 5,
    notes: 'The defender goes under: stop behind the screen and rise.',
  },
  freeThrows: {
    name: 'Tired free throws',
    zone: 'freethrow',
    shotType: 'freethrow',
    targetAttempts: 10,
    notes: 'Shoot in pairs, with a sprint to half court between them.',
  },
  fiftyFreeThrows: {
    name: 'Fifty free throws',
    zone: 'freethrow',
    shotType: 'freethrow',
    targetAttempts: 50,
    timeLimitMin: 15,
    notes: 'Full routine on every shot.',
  },
};

function buildDrills(teamId, keys) {
  return keys.map((key) => ({
    id: `${teamId}-${key}`,
    timeLimitMin: null,
    notes: '',
    ...DRILLS[key],
  }));
}

function buildWorkout(teamId, key, { drillKeys, ...fields }) {
  return { id: `${teamId}-${key}`, version: 1, drills: buildDrills(teamId, drillKeys), ...fields };
}

/** Returns {drills, workouts, freeThrowDrill}. `workouts` has one key per workout version. */
export function buildVarsityLibrary(teamId) {
  const dailyMakes = {
    name: 'Daily makes',
    description: 'Start at the rim and work out to the arc.',
    drillKeys: ['formShooting', 'elbowJumpers', 'freeThrows'],
  };
  const workouts = {
    originalDailyMakes: buildWorkout(teamId, 'dailyMakes', dailyMakes),
    dailyMakes: buildWorkout(teamId, 'dailyMakes', {
      ...dailyMakes,
      version: 2,
      drillKeys: ['formShooting', 'elbowJumpers', 'trailThrees', 'freeThrows'],
    }),
    perimeter: buildWorkout(teamId, 'perimeter', {
      name: 'Perimeter circuit',
      description: 'The threes our offense creates, for guards and wings.',
      drillKeys: ['floaters', 'cornerThrees', 'wingThrees', 'screenThrees', 'freeThrows'],
    }),
    post: buildWorkout(teamId, 'post', {
      name: 'Post finishing',
      description: 'Footwork on the block, then face-up range.',
      owner: ASSISTANT_COACH,
      drillKeys: ['formShooting', 'dropSteps', 'shortCorners', 'freeThrows'],
    }),
    gameSpeed: buildWorkout(teamId, 'gameSpeed', {
      name: 'Game-speed scoring',
      description: 'Three levels at full pace. Rest only at the line.',
      drillKeys: ['floaters', 'pullUps', 'shortCorners', 'wingThrees', 'freeThrows'],
    }),
  };
  const [freeThrowDrill] = buildDrills(teamId, ['fiftyFreeThrows']);
  return { drills: buildDrills(teamId, Object.keys(DRILLS)), workouts, freeThrowDrill };
}

export function buildJuniorVarsityWorkout(teamId) {
  return buildWorkout(teamId, 'fundamentals', {
    name: 'Fundamentals',
    description: 'Balance and a repeatable release before range.',
    drillKeys: ['formShooting', 'shortCorners', 'trailThrees', 'freeThrows'],
  });
}
