import { isTeamNameConfirmed } from 'arcbook-functions/domain/deletion.js';
import { useState } from 'react';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Button } from '../../../components/Button.js';
import { Note } from '../../../components/Note.js';
import { Section } from '../../../components/Section.js';
import { TextField } from '../../../components/TextField.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { deleteTeam } from '../services.js';

function DeleteTeamDialog({ onClose }) {
  const { sync } = useSession();
  const { team } = useTeam();
  const [typedName, setTypedName] = useState('');

  return (
    <ActionDialog
      title={`Delete ${team.name}?`}
      message="This can’t be undone."
      confirmLabel="Delete for good"
      isConfirmDisabled={!isTeamNameConfirmed(typedName, team.name)}
      action={() => deleteTeam(sync, team.id, typedName)}
      onClose={onClose}
    >
      <TextField
        label="Type the team’s name"
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
    </ActionDialog>
  );
}

export function DeleteTeamSection() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title="Delete this team">
      <Note>Every coach loses access to its roster, workouts and results.</Note>
      <Button label="Delete team" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming ? <DeleteTeamDialog onClose={() => setIsConfirming(false)} /> : null}
    </Section>
  );
}
