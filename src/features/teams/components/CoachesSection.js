import { useState } from 'react';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { ListRow } from '../../../components/ListRow.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Section } from '../../../components/Section.js';
import { TextLink } from '../../../components/TextLink.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { joinDetails } from '../../../lib/formatText.js';
import { ROLE_LABELS } from '../../../lib/labels.js';
import { revokeAssistant, useTeamCoaches } from '../services.js';

export function CoachesSection() {
  const { sync } = useSession();
  const { isHeadCoach } = useTeam();
  const { status, coaches } = useTeamCoaches();
  const [coachToRevoke, setCoachToRevoke] = useState(null);

  function renderRevokeLink(coach) {
    if (!isHeadCoach || coach.role === 'head') return null;
    return (
      <TextLink
        label="Revoke"
        aria-label={`Revoke ${coach.displayName}`}
        tone="danger"
        onPress={() => setCoachToRevoke(coach)}
      />
    );
  }

  return (
    <Section title="Coaches">
      {status === 'ready' ? null : <QueryFallback status={status} />}
      {coaches.map((coach) => (
        <ListRow
          key={coach.id}
          title={coach.displayName}
          subtitle={joinDetails(ROLE_LABELS[coach.role], coach.email)}
          right={renderRevokeLink(coach)}
        />
      ))}
      {coachToRevoke ? (
        <ActionDialog
          title={`Revoke ${coachToRevoke.displayName}?`}
          message="They lose access right away. The drills and workouts they made stay with the team."
          confirmLabel="Revoke access"
          action={() => revokeAssistant(sync, coachToRevoke)}
          onClose={() => setCoachToRevoke(null)}
        />
      ) : null}
    </Section>
  );
}
