import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { workoutSchema } from 'arcbook-functions/domain/schemas.js';
import { memo } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { FormTextField } from '../../components/FormTextField.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { LibraryItemEditor } from './components/LibraryItemEditor.js';
import { WorkoutDrillsField } from './components/WorkoutDrillsField.js';
import { useLibrary } from './services.js';
import { useLibraryItemForm } from './useLibraryItemForm.js';
import { useOriginalItem } from './useOriginalItem.js';

const NEW_WORKOUT = { name: '', description: '', drillIds: [] };

const WorkoutForm = memo(function WorkoutForm({ original }) {
  const scrollRef = useAnimatedRef();
  const { name, description, drillIds } = original ?? NEW_WORKOUT;
  const form = useLibraryItemForm({
    kind: 'workout',
    original,
    schema: workoutSchema,
    defaultValues: { name, description, drillIds },
  });

  return (
    <LibraryItemEditor
      kind="workout"
      original={original}
      form={form}
      subtitle={original && `Version ${original.version}`}
      scrollRef={scrollRef}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        hint={`Optional, up to ${LIMITS.notesLength} characters.`}
        multiline
      />
      <WorkoutDrillsField control={form.control} scrollRef={scrollRef} />
    </LibraryItemEditor>
  );
});

export function WorkoutEditorScreen({ route }) {
  const workoutId = route.params?.workoutId;
  const { status, workouts } = useLibrary();
  // The form resolves the workout's drills once, so it waits until they have loaded too.
  const original = useOriginalItem(status === 'loading' ? [] : workouts, workoutId);
  if (workoutId && !original) return <QueryFallbackScreen title="Edit workout" status={status} />;
  return <WorkoutForm key={workoutId} original={original} />;
}
