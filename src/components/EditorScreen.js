import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmDialog } from './ConfirmDialog.js';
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
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const isFinished = form.isDone || isItemDeleted;

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  const exitScreen = useEffectEvent(() => (onExit ? onExit() : navigation.goBack()));
  useEffect(() => {
    if (isFinished) exitScreen();
  }, [isFinished]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <StackScreen footer={<SubmitButton form={form} label={saveLabel} />} {...screenProps}>
      {children}
      <ConfirmDialog
        isOpen={blockedAction !== null}
        isDestructive
        title="Discard changes?"
        message="What you changed here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </StackScreen>
  );
}
