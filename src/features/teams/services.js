import { compareNames } from 'arcbook-functions/domain/names.js';
import { isInvitePending } from 'arcbook-functions/domain/statuses.js';
import { useStore } from 'zustand';
import { useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';

/** Returns the signed-in coach's memberships, newest first. */
export function useMemberships() {
  const { status, records } = useLiveRecords(useSession().sync.membershipsSpec);
  return { status, memberships: [...records].sort((a, b) => b.addedAt - a.addedAt) };
}

/** Returns {status, membership}. The status is 'denied' once the coach is known not to be on the team. */
export function useMembership(teamId) {
  const { isOffline, hasSyncedMemberships } = useStore(useSession().sync.connectionStore);
  const { status, memberships } = useMemberships();
  const membership = memberships.find((candidate) => candidate.teamId === teamId);
  if (membership) return { status: 'ready', membership };
  if (status !== 'ready') return { status };
  // The stored list can predate a team that the coach joined on another device.
  return { status: hasSyncedMemberships || isOffline ? 'denied' : 'loading' };
}

/** The rules deny a team that is still in the outbox, so that one is read from the outbox only. */
export function useMembershipTeam({ teamId, isPending }) {
  const spec = { collection: 'teams', teamId, id: teamId };
  const { status, records } = useLiveRecords(spec, { isLocalOnly: isPending });
  return { status, team: records[0] };
}

/** Returns the open team's coaches, head coach first. */
export function useTeamCoaches() {
  const { teamId } = useTeam();
  const { status, records } = useLiveRecords({ collection: 'teamCoaches', teamId });
  const getRank = (coach) => (coach.role === 'head' ? 0 : 1);
  const coaches = [...records].sort(
    (a, b) => getRank(a) - getRank(b) || compareNames(a.displayName, b.displayName),
  );
  return { status, coaches };
}

function selectUnexpiredInvites(invites) {
  return invites.filter((invite) => isInvitePending(invite, Date.now()));
}

export function useSentInvites() {
  const { teamId } = useTeam();
  const { records } = useLiveRecords({
    collection: 'invites',
    teamId,
    equals: { status: 'pending' },
  });
  return selectUnexpiredInvites(records);
}

/** The rules allow this query only once the coach's email is verified. */
export function useReceivedInvites() {
  const email = useSession().account.email.toLowerCase();
  const { records } = useLiveRecords({
    collection: 'invites',
    equals: { email, status: 'pending' },
  });
  return selectUnexpiredInvites(records);
}

export function createTeam(sync, teamId, fields) {
  const label = { action: 'Create team', name: fields.name };
  return sync.submitEdit({ type: 'createTeam', teamId, payload: { fields }, label });
}

export function updateTeam(sync, team, fields) {
  return sync.submitEdit({
    type: 'updateTeam',
    teamId: team.id,
    payload: { fields },
    baseEditId: team.editId,
    label: { action: 'Rename team', name: fields.name },
    isOwner: true,
  });
}

export const deleteTeam = (sync, teamId, typedName) =>
  sync.callServer('deleteTeam', { teamId, typedName });
export const inviteAssistant = (sync, teamId, email) =>
  sync.callServer('createInvite', { teamId, email });
export const revokeAssistant = (sync, { teamId, coachId }) =>
  sync.callServer('revokeAssistant', { teamId, coachId });
export const revokeInvite = (sync, inviteId) => sync.callServer('revokeInvite', { inviteId });
export const acceptInvite = (sync, inviteId) => sync.callServer('acceptInvite', { inviteId });
export const declineInvite = (sync, inviteId) => sync.callServer('declineInvite', { inviteId });
