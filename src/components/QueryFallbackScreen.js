import { QueryFallback } from './QueryFallback.js';
import { StackScreen } from './StackScreen.js';

/** Replaces a whole screen whose subject cannot be shown. */
export function QueryFallbackScreen({ title, status }) {
  return (
    <StackScreen title={title}>
      <QueryFallback status={status} />
    </StackScreen>
  );
}
