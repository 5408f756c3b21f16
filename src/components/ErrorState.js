import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState.js';

/** Replaces content that failed to load. `onRetry` adds a "Try again" button. */
export function ErrorState({ title = 'Something went wrong', message, onRetry }) {
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
