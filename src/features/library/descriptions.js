import { formatCount, joinDetails } from '../../lib/formatText.js';
import { SHOT_TYPE_LABELS, ZONE_LABELS } from '../../lib/labels.js';

export function describeShot({ zone, shotType, timeLimitMin }) {
  return joinDetails(
    ZONE_LABELS[zone],
    zone !== 'freethrow' && SHOT_TYPE_LABELS[shotType],
    timeLimitMin && `${timeLimitMin}\u00A0min`,
  );
}

export function describeDrill(drill) {
  return joinDetails(formatCount(drill.targetAttempts, 'shot'), describeShot(drill));
}

/** Returns the item count and total target shots, such as "3 drills · 120 shots". */
export function describeVolume(drills) {
  const shotCount = drills.reduce((sum, drill) => sum + drill.targetAttempts, 0);
  return joinDetails(formatCount(drills.length, 'drill'), formatCount(shotCount, 'shot'));
}
