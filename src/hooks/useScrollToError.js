import { useImperativeHandle, useRef } from 'react';

/**
 * A failed submission focuses the first invalid field. For a `field` that is not a text input, this
 * scrolls to it instead. Returns the `onLayout` of its view, a direct child of `scrollRef`'s content.
 */
export function useScrollToError({ ref }, scrollRef) {
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    focus: () => scrollRef.current.scrollTo({ y: offsetRef.current }),
  }));

  return (event) => {
    offsetRef.current = event.nativeEvent.layout.y;
  };
}
