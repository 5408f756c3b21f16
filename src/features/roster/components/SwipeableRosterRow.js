import { memo, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { XStack, YStack } from 'tamagui';
import { Button } from '../../../components/Button.js';
import { RosterRow } from './RosterRow.js';

const ACTION_WIDTH = 104;

/** A RosterRow that reveals a Remove button when swiped left. */
export const SwipeableRosterRow = memo(function SwipeableRosterRow({
  entry,
  tally,
  onOpen,
  onRemove,
}) {
  const swipeableRef = useRef(null);
  const [isClosed, setIsClosed] = useState(true);

  // A swipe also ends as a press. Swipeable itself closes an open row on a tap.
  function handlePress() {
    if (isClosed) onOpen(entry);
  }

  function handleRemove() {
    swipeableRef.current.close();
    onRemove(entry);
  }

  function renderRemoveAction() {
    return (
      <XStack width={ACTION_WIDTH} paddingLeft="$2">
        {isClosed ? null : (
          <Button
            label="Remove"
            aria-label={`Remove ${entry.displayName}`}
            variant="danger"
            isCompact
            flex={1}
            borderRadius="$card"
            onPress={handleRemove}
          />
        )}
      </XStack>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => setIsClosed(false)}
      onSwipeableClose={() => setIsClosed(true)}
    >
      <YStack backgroundColor={isClosed ? 'transparent' : '$ink'} borderRadius="$card">
        <RosterRow entry={entry} tally={tally} onPress={handlePress} />
      </YStack>
    </Swipeable>
  );
});
