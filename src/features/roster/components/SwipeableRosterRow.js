import { memo, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { XStack, YStack } from 'tamagui';
import { shallow } from 'zustand/shallow';
import { Button } from '../../../components/Button.js';
import { RosterRow } from './RosterRow.js';

const ACTION_WIDTH = 104;

/** Every result rebuilds all tallies, so they are compared by value to re-render one row. */
function arePropsEqual({ tally: previousTally, ...previousProps }, { tally, ...props }) {
  return shallow(previousTally, tally) && shallow(previousProps, props);
}

/** A RosterRow that reveals a Remove button when swiped left. */
export const SwipeableRosterRow = memo(function SwipeableRosterRow({
  entry,
  tally,
  onOpen,
  onRemove,
}) {
  const swipeableRef = useRef(null);
  // 'closed', 'moving' or 'open'. A swipe also ends as a press, which is ignored while moving.
  const [position, setPosition] = useState('closed');

  function handlePress() {
    if (position === 'closed') onOpen(entry);
    if (position === 'open') swipeableRef.current.close();
  }

  function handleRemove() {
    swipeableRef.current.close();
    onRemove(entry);
  }

  function renderRemoveAction() {
    return (
      <XStack width={ACTION_WIDTH} paddingLeft="$2">
        {position === 'closed' ? null : (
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
      onSwipeableOpenStartDrag={() => setPosition('moving')}
      onSwipeableCloseStartDrag={() => setPosition('moving')}
      onSwipeableOpen={() => setPosition('open')}
      onSwipeableClose={() => setPosition('closed')}
    >
      <YStack backgroundColor={position === 'closed' ? 'transparent' : '$ink'} borderRadius="$card">
        <RosterRow entry={entry} tally={tally} onPress={handlePress} />
      </YStack>
    </Swipeable>
  );
}, arePropsEqual);
