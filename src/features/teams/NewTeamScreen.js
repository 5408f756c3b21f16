import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { MESSAGES } from 'arcbook-functions/domain/messages.js';
import { teamSchema } from 'arcbook-functions/domain/schemas.js';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { EditorScreen } from '../../components/EditorScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { UserFacingError } from '../../lib/errors.js';
import { TeamFields } from './components/TeamFields.js';
import { createTeam, useMemberships } from './services.js';
import { openTeam } from './teamNavigation.js';

/** Returns a label such as "2026–27" for the season that runs from July to June. */
function getCurrentSeasonLabel() {
  const startYear = DateTime.now().minus({ months: 6 }).year;
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}

export function NewTeamScreen({ navigation }) {
  const { sync } = useSession();
  const { memberships } = useMemberships();
  const [teamId] = useState(() => sync.createId());

  function saveTeam(fields) {
    if (memberships.length >= LIMITS.teamsPerCoach) throw new UserFacingError(MESSAGES.teamLimit);
    return createTeam(sync, teamId, fields);
  }

  const form = useSchemaForm({
    schema: teamSchema,
    defaultValues: { name: '', season: getCurrentSeasonLabel() },
    onSubmit: saveTeam,
    isSingleUse: true,
  });

  return (
    <EditorScreen
      title="New team"
      form={form}
      saveLabel="Create team"
      onExit={() => openTeam(navigation, teamId)}
    >
      <TeamFields form={form} />
    </EditorScreen>
  );
}
