import { teamSchema } from 'arcbook-functions/domain/schemas.js';
import { useState } from 'react';
import { EditorScreen } from '../../components/EditorScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { TeamFields } from './components/TeamFields.js';
import { updateTeam } from './services.js';

export function RenameTeamScreen() {
  const { sync } = useSession();
  const [originalTeam] = useState(useTeam().team);
  const form = useSchemaForm({
    schema: teamSchema,
    defaultValues: { name: originalTeam.name, season: originalTeam.season },
    onSubmit: (fields) => updateTeam(sync, originalTeam, fields),
    isSingleUse: true,
  });

  return (
    <EditorScreen title="Rename team" form={form}>
      <TeamFields form={form} />
    </EditorScreen>
  );
}
