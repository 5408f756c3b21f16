import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/Sheet.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { useMemberships } from '../services.js';
import { openTeam, openTeamPicker } from '../teamNavigation.js';
import { TeamRow } from './TeamRow.js';

export function TeamSwitcherSheet({ isOpen, onClose }) {
  const navigation = useNavigation();
  const { teamId: currentTeamId } = useTeam();
  const { memberships } = useMemberships();

  function selectTeam(teamId) {
    onClose();
    if (teamId !== currentTeamId) openTeam(navigation, teamId);
  }

  function showAllTeams() {
    onClose();
    openTeamPicker(navigation);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Switch team"
      onClose={onClose}
      footer={<Button label="All teams and invites" variant="secondary" onPress={showAllTeams} />}
    >
      {memberships.map((membership) => (
        <TeamRow
          key={membership.id}
          membership={membership}
          isCurrent={membership.teamId === currentTeamId}
          onPress={() => selectTeam(membership.teamId)}
        />
      ))}
    </Sheet>
  );
}
