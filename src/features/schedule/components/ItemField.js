import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListRow } from '../../../components/ListRow.js';
import { PickerField } from '../../../components/PickerField.js';
import { Section } from '../../../components/Section.js';
import { Sheet } from '../../../components/Sheet.js';
import { useScrollToError } from '../../../hooks/useScrollToError.js';
import { describeDrill, describeVolume } from '../../library/descriptions.js';
import { useLibrary } from '../../library/services.js';

/** Edits the form field `itemId`: the workout or drill to assign. */
export function ItemField({ control, scrollRef }) {
  const { workouts, drills, getItemName, getDrills } = useLibrary();
  const { field, fieldState } = useController({ control, name: 'itemId' });
  const handleLayout = useScrollToError(field, scrollRef);
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(itemId) {
    field.onChange(itemId);
    setIsOpen(false);
  }

  function renderItem({ id, name }, subtitle) {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={subtitle}
        isHighlighted={id === field.value}
        onPress={() => selectItem(id)}
      />
    );
  }

  return (
    <>
      <PickerField
        label="Workout or drill"
        valueText={field.value && getItemName(field.value)}
        placeholder="Choose"
        icon={ChevronDown}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onLayout={handleLayout}
      />
      <Sheet isOpen={isOpen} title="Workout or drill" onClose={() => setIsOpen(false)}>
        {workouts.length > 0 ? (
          <Section title="Workouts">
            {workouts.map((workout) =>
              renderItem(workout, describeVolume(getDrills(workout.drillIds))),
            )}
          </Section>
        ) : null}
        <Section title="Drills">
          {drills.map((drill) => renderItem(drill, describeDrill(drill)))}
        </Section>
      </Sheet>
    </>
  );
}
