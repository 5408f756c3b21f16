import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { CreateProfileScreen } from './CreateProfileScreen.js';
import { useProfile } from './services.js';

/** Renders `children` unless the account is known to have no profile yet. */
export function ProfileGate({ children }) {
  const { status, profile } = useProfile();
  if (status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return status === 'ready' && !profile ? <CreateProfileScreen /> : children;
}
