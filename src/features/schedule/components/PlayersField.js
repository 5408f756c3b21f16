import { useController, useWatch } from 'react-hook-form';
import { YStack } from 'tamagui';
import { CheckboxRow } from '../../../components/CheckboxRow.js';
import { FormChoiceGroup } from '../../../components/FormChoiceGroup.js';
import { InlineError } from '../../../components/InlineError.js';
import { useScrollToError } from '../../../hooks/useScrollToError.js';
import { formatCount } from '../../../lib/formatText.js';
import { POSITION_LABELS, toOptions } from '../../../lib/labels.js';

const AUDIENCE_OPTIONS = toOptions({ all: 'All players', selection: 'Choose players' });

/** Edits the form fields `audience` and `playerIds`. `entries` is the current roster. */
export function PlayersField({ control, entries, scrollRef }) {
  const isSelecting = useWatch({ control, name: 'audience' }) === 'selection';
  const { field, fieldState } = useController({ control, name: 'playerIds' });
  const handleLayout = useScrollToError(field, scrollRef);

  function setPlayerSelected(playerId, isSelected) {
    const otherIds = field.value.filter((id) => id !== playerId);
    field.onChange(isSelected ? [...otherIds, playerId] : otherIds);
  }

  return (
    <YStack gap="$1.5" onLayout={handleLayout}>
      <FormChoiceGroup
        control={control}
        name="audience"
        label="Players"
        options={AUDIENCE_OPTIONS}
        hint={
          isSelecting
            ? `${field.value.length} of ${entries.length} chosen.`
            : `The ${formatCount(entries.length, 'player')} on the roster now.`
        }
      />
      {isSelecting ? (
        <>
          <InlineError message={fieldState.error?.message} />
          {entries.map(({ playerId, displayName, position }) => (
            <CheckboxRow
              key={playerId}
              label={displayName}
              detail={POSITION_LABELS[position]}
              isChecked={field.value.includes(playerId)}
              onChange={(isChecked) => setPlayerSelected(playerId, isChecked)}
            />
          ))}
        </>
      ) : null}
    </YStack>
  );
}
