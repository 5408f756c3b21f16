import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useStore } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog.js';

/** The part of EditorScreen that leaves a finished editor, and asks before leaving a changed one. */
export function EditorExit({ form, isItemDeleted, onExit }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isSaved = useStore(form.submissionStore, (state) => state.isDone);
  const [blockedAction, setBlockedAction] = useState(null);
  const isFinished = isSaved || isItemDeleted;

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
  );
}
