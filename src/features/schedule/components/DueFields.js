import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { useController, useWatch } from 'react-hook-form';
import { XStack, YStack } from 'tamagui';
import { DateField } from '../../../components/DateField.js';
import { FormChoiceGroup } from '../../../components/FormChoiceGroup.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { InlineError } from '../../../components/InlineError.js';
import { TimeField } from '../../../components/TimeField.js';
import { useScrollToError } from '../../../hooks/useScrollToError.js';
import { useToday } from '../../../hooks/useToday.js';
import { toOptions } from '../../../lib/labels.js';

const REPEAT_OPTIONS = toOptions({ none: 'None', daily: 'Daily', weekly: 'Weekly' });

/** Edits the form fields `day`, `time`, `repeat` and `occurrenceCount`. */
export function DueFields({ control, scrollRef }) {
  const today = useToday();
  const day = useController({ control, name: 'day' });
  // The error for a past due time is on `day`, so a new time revalidates that field.
  const time = useController({ control, name: 'time', rules: { deps: 'day' } });
  const repeat = useWatch({ control, name: 'repeat' });
  const handleLayout = useScrollToError(day.field, scrollRef);

  return (
    <>
      <YStack gap="$1.5" onLayout={handleLayout}>
        <XStack gap="$2">
          <DateField
            label="Due date"
            flex={1}
            minDay={today}
            value={day.field.value}
            onChange={day.field.onChange}
          />
          <TimeField
            label="Due time"
            flex={1}
            value={time.field.value}
            onChange={time.field.onChange}
          />
        </XStack>
        <InlineError message={day.fieldState.error?.message} />
      </YStack>
      <FormChoiceGroup control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      {repeat === 'none' ? null : (
        <FormTextField
          control={control}
          name="occurrenceCount"
          label="Number of times"
          hint={`Up to ${LIMITS.occurrences}, counting the first.`}
          inputMode="numeric"
        />
      )}
    </>
  );
}
