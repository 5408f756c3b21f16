// Ledgers store indexes into ZONES and SHOT_TYPES: append to these arrays, never reorder them.
export const ZONES = ['paint', 'midrange', 'corner3', 'wing3', 'top3', 'freethrow'];
export const SHOT_TYPES = ['catch', 'offdribble', 'freethrow'];

export const POSITIONS = ['G', 'F', 'C'];
export const REPEATS = ['none', 'daily', 'weekly'];

const THREE_POINT_ZONES = new Set(['corner3', 'wing3', 'top3']);

export function isThreePointZone(zone) {
  return THREE_POINT_ZONES.has(zone);
}
