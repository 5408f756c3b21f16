import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useMemo, useRef } from 'react';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useIsOffline } from '../../hooks/useSession.js';
import { CurrentTeamContext } from '../../hooks/useTeam.js';
import { updatePreferences } from '../../lib/preferences.js';
import { useMembership, useMembershipTeam } from './services.js';
import { openTeamPicker } from './teamNavigation.js';

/** Returns to Team Picker when `status` is 'denied'. */
function useExitWhenDenied(status, membership) {
  const navigation = useNavigation();
  const role = membership?.role;
  const lastRoleRef = useRef(role);

  useEffect(() => {
    lastRoleRef.current = role ?? lastRoleRef.current;
    if (status !== 'denied') return;
    updatePreferences({ lastTeamId: null });
    // A head coach loses access only by deleting the team.
    openTeamPicker(navigation, {
      notice: lastRoleRef.current === 'head' ? 'deleted' : 'no-access',
    });
  }, [navigation, status, role]);
}

function UnopenedTeamScreen({ title = 'Team', children }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => openTeamPicker(navigation)} />}>
      {children}
    </Screen>
  );
}

function PendingTeamState() {
  if (!useIsOffline()) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudUpload}
      title="Waiting to sync"
      message="Your new team is saved and opens when you’re back online."
    />
  );
}

function TeamProvider({ membership, children }) {
  const { teamId, role, isPending } = membership;
  const { status, team } = useMembershipTeam(membership);
  const currentTeam = useMemo(
    () => ({ teamId, team, isHeadCoach: role === 'head' }),
    [teamId, team, role],
  );

  useEffect(() => {
    updatePreferences({ lastTeamId: teamId });
  }, [teamId]);
  useExitWhenDenied(status, membership);

  if (isPending || !team) {
    return (
      <UnopenedTeamScreen title={team?.name}>
        {isPending ? <PendingTeamState /> : <QueryFallback status={status} />}
      </UnopenedTeamScreen>
    );
  }
  return <CurrentTeamContext value={currentTeam}>{children}</CurrentTeamContext>;
}

/** Provides the team to `children` for as long as the coach is a member of it. */
export function TeamGate({ teamId, children }) {
  const { status, membership } = useMembership(teamId);
  useExitWhenDenied(status, membership);

  if (!membership) {
    return (
      <UnopenedTeamScreen>
        <QueryFallback status={status} />
      </UnopenedTeamScreen>
    );
  }
  return <TeamProvider membership={membership}>{children}</TeamProvider>;
}
