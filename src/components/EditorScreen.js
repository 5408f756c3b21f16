import { EditorExit } from './EditorExit.js';
import { StackScreen } from './StackScreen.js';
import { SubmitButton } from './SubmitButton.js';

/**
 * A StackScreen around a `form` from useSchemaForm. It asks before unsaved changes are left, and
 * calls `onExit` (by default, goes back) once the form is saved or `isItemDeleted` turns true.
 */
export function EditorScreen({
  form,
  saveLabel = 'Save',
  isItemDeleted = false,
  onExit,
  children,
  ...screenProps
}) {
  return (
    <StackScreen footer={<SubmitButton form={form} label={saveLabel} />} {...screenProps}>
      {children}
      <EditorExit form={form} isItemDeleted={isItemDeleted} onExit={onExit} />
    </StackScreen>
  );
}
