import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { rosterEntrySchema } from 'arcbook-functions/domain/schemas.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { EditorScreen } from '../../components/EditorScreen.js';
import { FormChoiceGroup } from '../../components/FormChoiceGroup.js';
import { FormTextField } from '../../components/FormTextField.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { POSITION_LABELS, toOptions } from '../../lib/labels.js';
import { RemovePlayerDialog } from './components/RemovePlayerDialog.js';
import { updateRosterEntry, useRosterEntry } from './services.js';

const POSITION_OPTIONS = [...toOptions(POSITION_LABELS), { value: null, label: 'None' }];

function PlayerForm({ entry }) {
  const { sync } = useSession();
  const [originalEntry] = useState(entry);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useSchemaForm({
    schema: rosterEntrySchema,
    defaultValues: { jersey: String(originalEntry.jersey ?? ''), position: originalEntry.position },
    onSubmit: (fields) => updateRosterEntry(sync, originalEntry, fields),
    isSingleUse: true,
  });

  return (
    <EditorScreen
      title="Edit player"
      subtitle={entry.displayName}
      form={form}
      isItemDeleted={entry.removedAt !== null}
    >
      <FormTextField
        control={form.control}
        name="jersey"
        label="Jersey number"
        hint={`0 to ${LIMITS.jersey}, or blank for none.`}
        inputMode="numeric"
      />
      <FormChoiceGroup
        control={form.control}
        name="position"
        label="Position"
        options={POSITION_OPTIONS}
      />
      <Button
        label="Remove from roster"
        variant="danger"
        marginTop="$6"
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval ? (
        <RemovePlayerDialog entry={entry} onClose={() => setIsConfirmingRemoval(false)} />
      ) : null}
    </EditorScreen>
  );
}

export function EditPlayerScreen({ route }) {
  const { status, rosterEntry } = useRosterEntry(route.params.playerId);
  if (!rosterEntry) return <QueryFallbackScreen title="Edit player" status={status} />;
  return <PlayerForm key={rosterEntry.id} entry={rosterEntry} />;
}
