import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { saveLibraryItem } from './services.js';

/** The form of a drill or workout editor. `original` is undefined for a new item. */
export function useLibraryItemForm({ kind, original, schema, defaultValues }) {
  const session = useSession();
  const { teamId } = useTeam();
  return useSchemaForm({
    schema,
    defaultValues,
    onSubmit: (fields) => saveLibraryItem(session, { kind, teamId, original, fields }),
    isSingleUse: true,
  });
}
