import { LIMITS } from 'arcbook-functions/domain/limits.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Sortable from 'react-native-sortables';
import { YStack } from 'tamagui';
import { Button } from '../../../components/Button.js';
import { InlineError } from '../../../components/InlineError.js';
import { ListHeader } from '../../../components/ListHeader.js';
import { useScrollToError } from '../../../hooks/useScrollToError.js';
import { useSession } from '../../../hooks/useSession.js';
import { space } from '../../../theme/tokens.js';
import { describeVolume } from '../descriptions.js';
import { useLibrary } from '../services.js';
import { DrillActionsSheet } from './DrillActionsSheet.js';
import { DrillPickerSheet } from './DrillPickerSheet.js';
import { WorkoutDrillRow } from './WorkoutDrillRow.js';

// A drag activates a frame after the touch; at the default of 5px, a quick one is cancelled.
const DRAG_FAIL_OFFSET = 200;

/** Edits the form field `drillIds`. `scrollRef` is the scroll view that a drag may scroll. */
export function WorkoutDrillsField({ control, scrollRef }) {
  const { sync } = useSession();
  const { getDrills } = useLibrary();
  const { field, fieldState } = useController({ control, name: 'drillIds' });
  const handleLayout = useScrollToError(field, scrollRef);
  // A drill can be listed twice, so each listing has a key of its own.
  const createItem = (drill) => ({ key: sync.createId(), drill });
  const [items, setItems] = useState(() => getDrills(field.value).map(createItem));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [itemWithMenu, setItemWithMenu] = useState(null);
  const listedDrills = items.map((item) => item.drill);

  function changeItems(nextItems) {
    setItems(nextItems);
    field.onChange(nextItems.map((item) => item.drill.id));
  }

  function moveItem(item, toIndex) {
    const nextItems = items.filter((candidate) => candidate !== item);
    nextItems.splice(toIndex, 0, item);
    changeItems(nextItems);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <YStack gap="$2" onLayout={handleLayout}>
      <ListHeader
        title="Drills"
        detail={
          items.length > 0
            ? describeVolume(listedDrills)
            : `1 to ${LIMITS.drillsPerWorkout}, in order`
        }
        action={
          <Button
            label="Add drills"
            variant="secondary"
            icon={Plus}
            isCompact
            onPress={openPicker}
          />
        }
      />
      <InlineError message={fieldState.error?.message} />
      <Sortable.Grid
        customHandle
        data={items}
        renderItem={({ item, index }) => (
          <WorkoutDrillRow
            drill={item.drill}
            position={index + 1}
            onOpenMenu={() => setItemWithMenu(item)}
          />
        )}
        rowGap={space[2]}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        dragActivationFailOffset={DRAG_FAIL_OFFSET}
        scrollableRef={scrollRef}
        onDragEnd={({ data }) => changeItems(data)}
      />
      <DrillPickerSheet
        isOpen={isPickerOpen}
        listedDrills={listedDrills}
        onAdd={(drill) => changeItems([...items, createItem(drill)])}
        onClose={() => setIsPickerOpen(false)}
      />
      {itemWithMenu ? (
        <DrillActionsSheet
          title={itemWithMenu.drill.name}
          index={items.indexOf(itemWithMenu)}
          itemCount={items.length}
          onMove={(toIndex) => moveItem(itemWithMenu, toIndex)}
          onRemove={() => changeItems(items.filter((item) => item !== itemWithMenu))}
          onClose={() => setItemWithMenu(null)}
        />
      ) : null}
    </YStack>
  );
}
