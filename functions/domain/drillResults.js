import { groupBy } from './groupBy.js';
import { sumShots } from './shooting.js';

/**
 * Distributes a target's `sets` over an assignment's `drills`, in recordedAt order. A drill that
 * is listed several times takes one set per listing, and its last listing takes any extra sets.
 * Returns [{drill, sets, made, attempted}] in workout order.
 */
export function getDrillResults(drills, sets) {
  const chronologicalSets = [...sets].sort((a, b) => a.recordedAt - b.recordedAt);
  const remainingSetsByDrill = groupBy(chronologicalSets, (set) => set.drillId);
  const drillIds = drills.map((drill) => drill.drillId);

  return drills.map((drill, index) => {
    const remainingSets = remainingSetsByDrill.get(drill.drillId) ?? [];
    const isLastListing = drillIds.lastIndexOf(drill.drillId) === index;
    const drillSets = isLastListing ? remainingSets : remainingSets.splice(0, 1);
    return { drill, sets: drillSets, ...sumShots(drillSets) };
  });
}

/** Returns the time at which every drill first had a set, or null while one has none. */
export function getFinishTime(drills, sets) {
  const drillResults = getDrillResults(drills, sets);
  if (drillResults.some((drillResult) => drillResult.sets.length === 0)) return null;
  return Math.max(...drillResults.map((drillResult) => drillResult.sets[0].recordedAt));
}
