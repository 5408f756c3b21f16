import { buildAssignmentContent } from '../../../functions/domain/assignmentContent.js';
import { deleteLibraryItem, saveLibraryItem } from '../../../src/features/library/services.js';
import { addPlayer, removePlayer } from '../../../src/features/roster/services.js';
import { cancelAssignment, createAssignments } from '../../../src/features/schedule/services.js';
import { DRILL_FIELDS } from '../../support/fixtures/teams.js';
import { listLibraryItems } from './deviceState.js';

const SUBMITTERS = {
  saveItem({ account, sync, teamId, findItem }, { id, kind, fields }) {
    const shotType = fields.zone === 'freethrow' ? 'freethrow' : 'catch';
    const defaultFields = kind === 'drill' ? { ...DRILL_FIELDS, shotType } : { description: '' };
    return saveLibraryItem(
      { account, sync },
      { kind, teamId, original: findItem(id), fields: { ...defaultFields, ...fields } },
    );
  },
  deleteItem({ sync, findItem }, { id }) {
    const item = findItem(id);
    return deleteLibraryItem(sync, item.drillIds ? 'workout' : 'drill', item);
  },
  assignItem({ sync, teamId, findItem }, { playerIds, content: { itemId, dueAt } }) {
    const item = findItem(itemId);
    const source = item.drillIds
      ? { workout: item, drills: item.drillIds.map(findItem) }
      : { drills: [item] };
    const content = buildAssignmentContent({ ...source, playerIds });
    return createAssignments(sync, { teamId, content, dueTimes: [dueAt] });
  },
  cancelAssignment: ({ sync, teamId }, { id }) =>
    cancelAssignment(sync, { id, teamId, name: 'Assignment' }),
  removePlayer: ({ sync, teamId }, { id }) =>
    removePlayer(sync, { teamId, playerId: id, displayName: 'Player' }),
  returnPlayer: ({ sync, teamId, players }, { id }) =>
    addPlayer(sync, teamId, players.find((player) => player.id === id).playerCode),
};

/** Performs a model command through the app's services, from the records that `device` shows. */
export function submitCommand({ teamId, players }, device, command) {
  const sync = { ...device.sync, createId: () => command.id };
  const findItem = (itemId) => listLibraryItems(device).find(({ id }) => id === itemId);
  return SUBMITTERS[command.type](
    { account: device.account, sync, teamId, players, findItem },
    command,
  );
}
