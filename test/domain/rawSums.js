/** A reference implementation of the figures. It shares no code with functions/domain. */

const TWO_POINT_ZONES = ['paint', 'midrange'];
const THREE_POINT_ZONES = ['corner3', 'wing3', 'top3'];
const FIELD_GOAL_ZONES = [...TWO_POINT_ZONES, ...THREE_POINT_ZONES];
const ALL_ZONES = [...FIELD_GOAL_ZONES, 'freethrow'];

export function shiftDay(day, dayCount) {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

function isDayInFrame(day, frame, today) {
  if (frame.kind === 'season') return true;
  if (frame.kind === 'custom') return day >= frame.firstDay && day <= frame.lastDay;
  return day >= shiftDay(today, frame.kind === '7d' ? -6 : -29) && day <= today;
}

function sumZones(results, zones) {
  const matches = results.filter(({ zone }) => zones.includes(zone));
  return {
    made: matches.reduce((sum, { made }) => sum + made, 0),
    attempted: matches.reduce((sum, { attempted }) => sum + attempted, 0),
  };
}

function sumLine(results) {
  return {
    fg: sumZones(results, FIELD_GOAL_ZONES),
    two: sumZones(results, TWO_POINT_ZONES),
    three: sumZones(results, THREE_POINT_ZONES),
    ft: sumZones(results, ['freethrow']),
  };
}

/** Returns {line, zones, days} of the `rawResults` within the frame. */
export function sumRawResults(rawResults, { frame, today, timeZone }) {
  // Swedish dates are formatted as YYYY-MM-DD.
  const dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const results = rawResults
    .map((result) => ({ ...result, day: dayFormat.format(result.recordedAt) }))
    .filter(({ day }) => isDayInFrame(day, frame, today));
  const days = [...new Set(results.map(({ day }) => day))].sort();

  return {
    line: sumLine(results),
    zones: {
      ...Object.fromEntries(ALL_ZONES.map((zone) => [zone, sumZones(results, [zone])])),
      total: sumZones(results, ALL_ZONES),
    },
    days: days.map((day) => ({ day, ...sumLine(results.filter((result) => result.day === day)) })),
  };
}
