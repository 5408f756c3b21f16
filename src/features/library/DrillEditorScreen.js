import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { drillSchema } from 'arcbook-functions/domain/schemas.js';
import { memo } from 'react';
import { FormChoiceGroup } from '../../components/FormChoiceGroup.js';
import { FormTextField } from '../../components/FormTextField.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { SHOT_TYPE_LABELS, toOptions, ZONE_LABELS } from '../../lib/labels.js';
import { LibraryItemEditor } from './components/LibraryItemEditor.js';
import { useLibrary } from './services.js';
import { useLibraryItemForm } from './useLibraryItemForm.js';
import { useOriginalItem } from './useOriginalItem.js';

const ZONE_OPTIONS = toOptions(ZONE_LABELS);
const SHOT_TYPE_OPTIONS = toOptions(SHOT_TYPE_LABELS);
const NEW_DRILL = {
  name: '',
  zone: 'midrange',
  shotType: 'catch',
  targetAttempts: 25,
  timeLimitMin: null,
  notes: '',
};

function toFormValues({ name, zone, shotType, targetAttempts, timeLimitMin, notes }) {
  return {
    name,
    zone,
    shotType,
    targetAttempts: String(targetAttempts),
    timeLimitMin: String(timeLimitMin ?? ''),
    notes,
  };
}

const DrillForm = memo(function DrillForm({ original }) {
  const form = useLibraryItemForm({
    kind: 'drill',
    original,
    schema: drillSchema,
    defaultValues: toFormValues(original ?? NEW_DRILL),
  });
  const { control } = form;

  /** Keeps `otherField` a free throw exactly when the chosen `value` is one. */
  function matchFreeThrow(otherField, value) {
    const isFreeThrow = value === 'freethrow';
    if (isFreeThrow === (form.getValues(otherField) === 'freethrow')) return;
    const otherValue = isFreeThrow ? 'freethrow' : NEW_DRILL[otherField];
    form.setValue(otherField, otherValue, { shouldDirty: true });
    form.trigger('shotType');
  }

  return (
    <LibraryItemEditor kind="drill" original={original} form={form}>
      <FormTextField control={control} name="name" label="Name" />
      <FormChoiceGroup
        control={control}
        name="zone"
        label="Zone"
        options={ZONE_OPTIONS}
        onValueChange={(zone) => matchFreeThrow('shotType', zone)}
      />
      <FormChoiceGroup
        control={control}
        name="shotType"
        label="Shot type"
        options={SHOT_TYPE_OPTIONS}
        onValueChange={(shotType) => matchFreeThrow('zone', shotType)}
      />
      <FormTextField
        control={control}
        name="targetAttempts"
        label="Target attempts"
        hint={`1 to ${LIMITS.targetAttempts} shots.`}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="timeLimitMin"
        label="Time limit in minutes"
        hint={`Optional, 1 to ${LIMITS.timeLimitMinutes}.`}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint={`Optional, up to ${LIMITS.notesLength} characters.`}
        multiline
      />
    </LibraryItemEditor>
  );
});

export function DrillEditorScreen({ route }) {
  const drillId = route.params?.drillId;
  const { status, drills } = useLibrary();
  const original = useOriginalItem(drills, drillId);
  if (drillId && !original) return <QueryFallbackScreen title="Edit drill" status={status} />;
  return <DrillForm key={drillId} original={original} />;
}
