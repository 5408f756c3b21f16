import { useDeferredValue } from 'react';

/** Renders `children` after the rest of the screen has painted. For content that starts off screen. */
export function Deferred({ children }) {
  return useDeferredValue(children, null);
}
