import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { EditorScreen } from '../../../components/EditorScreen.js';
import { DeleteItemDialog } from './DeleteItemDialog.js';

/** The EditorScreen of a drill or workout, with a Delete button for an existing one. */
export function LibraryItemEditor({ kind, original, children, ...screenProps }) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  return (
    <EditorScreen
      title={`${original ? 'Edit' : 'New'} ${kind}`}
      isItemDeleted={isDeleted}
      {...screenProps}
    >
      {children}
      {original ? (
        <Button
          label={`Delete ${kind}`}
          variant="danger"
          marginTop="$4"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      ) : null}
      {isConfirmingDeletion ? (
        <DeleteItemDialog
          kind={kind}
          item={original}
          onDeleted={() => setIsDeleted(true)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      ) : null}
    </EditorScreen>
  );
}
