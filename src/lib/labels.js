export const ZONE_LABELS = {
  paint: 'Paint',
  midrange: 'Mid-range',
  corner3: 'Corner 3',
  wing3: 'Wing 3',
  top3: 'Top 3',
  freethrow: 'Free throw',
};

export const SHOT_TYPE_LABELS = {
  catch: 'Catch and shoot',
  offdribble: 'Off the dribble',
  freethrow: 'Free throw',
};

export const POSITION_LABELS = { G: 'Guard', F: 'Forward', C: 'Center' };

export const ROLE_LABELS = { head: 'Head coach', assistant: 'Assistant' };

export const METRIC_LABELS = { fg: 'FG%', two: '2PT%', three: '3PT%', ft: 'FT%' };

/** Converts a label map to the `options` of Segments and ChoiceGroup. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
