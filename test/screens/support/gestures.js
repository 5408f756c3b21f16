import { setImmediate } from 'node:timers/promises';
import { act, fireEvent } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';

const CONTENT_WIDTH = 358;
const SWIPE_DISTANCE = 104;

function findEnclosingPanGesture(element) {
  const gestures = element.type === GestureDetector ? element.props.gesture.toGestureArray() : [];
  const panGesture = gestures.find(({ handlerName }) => handlerName === 'PanGestureHandler');
  return panGesture ?? findEnclosingPanGesture(element.parent);
}

/** Lays `element` out, then drags and releases. `panEvent` holds the final `x` or `translationX`. */
export async function dragElement(element, panEvent) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: CONTENT_WIDTH } } });
  // GestureDetector attaches the callbacks of a render in a setImmediate.
  await setImmediate();
  await act(async () =>
    fireGestureHandler(findEnclosingPanGesture(element), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...panEvent },
      { state: State.END, ...panEvent },
    ]),
  );
}

export function swipeRowLeft(element) {
  // Swipeable measures the end of its left actions, its own start and the start of its right actions.
  for (const pageX of [0, 0, CONTENT_WIDTH - SWIPE_DISTANCE])
    measure.mockReturnValueOnce({ pageX });
  return dragElement(element, { translationX: -SWIPE_DISTANCE });
}
