import { compareNames } from 'arcbook-functions/domain/names.js';
import { useMemo } from 'react';
import { combineStatuses, useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useTeam } from '../../hooks/useTeam.js';

/** A library item's `kind` is 'drill' or 'workout'. */
const EDIT_TYPES = {
  drill: {
    idField: 'drillId',
    create: 'createDrill',
    update: 'updateDrill',
    delete: 'deleteDrill',
  },
  workout: {
    idField: 'workoutId',
    create: 'createWorkout',
    update: 'updateWorkout',
    delete: 'deleteWorkout',
  },
};

function selectActiveItems(items) {
  return items.filter((item) => !item.archived).sort((a, b) => compareNames(a.name, b.name));
}

/** `drills` and `workouts` leave out deleted items; the look-ups include them, for history. */
export function useLibrary() {
  const { teamId } = useTeam();
  const { status: drillsStatus, records: allDrills } = useLiveRecords({
    collection: 'drills',
    teamId,
  });
  const { status: workoutsStatus, records: allWorkouts } = useLiveRecords({
    collection: 'workouts',
    teamId,
  });

  return useMemo(() => {
    const itemsById = new Map([...allDrills, ...allWorkouts].map((item) => [item.id, item]));
    return {
      status: combineStatuses(drillsStatus, workoutsStatus),
      drills: selectActiveItems(allDrills),
      workouts: selectActiveItems(allWorkouts),
      getItemName: (itemId) => itemsById.get(itemId)?.name ?? 'Workout',
      // A drill whose creation was refused has no document, and is skipped.
      getDrills: (drillIds) => drillIds.map((drillId) => itemsById.get(drillId)).filter(Boolean),
    };
  }, [drillsStatus, workoutsStatus, allDrills, allWorkouts]);
}

/** Creates an item, or updates `original`: the item as it was when the editor opened. */
export function saveLibraryItem({ account, sync }, { kind, teamId, original, fields }) {
  const types = EDIT_TYPES[kind];
  return sync.submitEdit({
    type: original ? types.update : types.create,
    teamId,
    payload: { [types.idField]: original?.id ?? sync.createId(), fields },
    baseEditId: original?.editId,
    label: { action: `${original ? 'Edit' : 'Create'} ${kind}`, name: fields.name },
    isOwner: !original || original.ownerId === account.id,
  });
}

export function deleteLibraryItem(sync, kind, item) {
  const types = EDIT_TYPES[kind];
  return sync.submitEdit({
    type: types.delete,
    teamId: item.teamId,
    payload: { [types.idField]: item.id },
    label: { action: `Delete ${kind}`, name: item.name },
  });
}
