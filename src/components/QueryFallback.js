import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSession } from '../hooks/useSession.js';
import { EmptyState } from './EmptyState.js';
import { ErrorState } from './ErrorState.js';
import { LoadingState } from './LoadingState.js';

/** Replaces data that cannot be shown. A query `status` of 'ready' means that it does not exist. */
export function QueryFallback({ status }) {
  const { liveQueries } = useSession().sync;

  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'unavailable':
      return (
        <EmptyState
          icon={CloudOff}
          title="Not saved on this device"
          message="This will load when you’re back online."
        />
      );
    case 'denied':
      return (
        <EmptyState icon={Lock} title="No access" message="This belongs to a team you’re not on." />
      );
    case 'ready':
      return (
        <EmptyState
          icon={SearchX}
          title="Not found"
          message="This isn’t part of the team. Go back and pick another."
        />
      );
    default:
      return (
        <ErrorState
          title="Couldn’t load this"
          message="Your data is safe."
          onRetry={liveQueries.retryFailedQueries}
        />
      );
  }
}
