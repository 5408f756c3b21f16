import { MESSAGES } from 'arcbook-functions/domain/messages.js';
import { compareNames } from 'arcbook-functions/domain/names.js';
import { useMemo } from 'react';
import { useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useTeam } from '../../hooks/useTeam.js';
import { UserFacingError } from '../../lib/errors.js';

/** Returns {status, entries, currentEntries, formerEntries}, each ordered by name. */
export function useRoster() {
  const { teamId } = useTeam();
  const { status, records } = useLiveRecords({ collection: 'rosterEntries', teamId });
  return useMemo(() => {
    const entries = [...records].sort((a, b) => compareNames(a.displayName, b.displayName));
    return {
      status,
      entries,
      currentEntries: entries.filter((entry) => entry.removedAt === null),
      formerEntries: entries.filter((entry) => entry.removedAt !== null),
    };
  }, [status, records]);
}

export function useRosterEntry(playerId) {
  const { status, entries } = useRoster();
  return { status, rosterEntry: entries.find((entry) => entry.playerId === playerId) };
}

/** Resolves to the player with `playerCode`. Throws UserFacingError if they cannot be added. */
export async function findAddablePlayer(sync, playerCode, currentEntries) {
  const [player] = await sync.fetchRecords({ collection: 'players', equals: { playerCode } });
  if (!player) throw new UserFacingError(MESSAGES.playerNotFound);
  if (currentEntries.some((entry) => entry.playerId === player.id)) {
    throw new UserFacingError(MESSAGES.playerOnRoster);
  }
  return player;
}

export function addPlayer(sync, teamId, playerCode) {
  return sync.callServer('addPlayer', { teamId, playerCode });
}

export function updateRosterEntry(sync, { teamId, playerId, displayName, editId }, fields) {
  return sync.submitEdit({
    type: 'updateRosterEntry',
    teamId,
    payload: { playerId, fields },
    baseEditId: editId,
    label: { action: 'Edit player', name: displayName },
  });
}

export function removePlayer(sync, { teamId, playerId, displayName }) {
  const label = { action: 'Remove player', name: displayName };
  return sync.submitEdit({ type: 'removePlayer', teamId, payload: { playerId }, label });
}
