import { useStore } from 'zustand';
import { LoadingState } from '../components/LoadingState.js';
import { Screen } from '../components/Screen.js';
import { EmailLinkScreen } from '../features/auth/EmailLinkScreen.js';
import { useSignInLink } from '../features/auth/useSignInLink.js';
import { SessionContext } from '../hooks/useSession.js';
import { SignedInApp } from './SignedInApp.js';
import { SignedOutNavigator } from './SignedOutNavigator.js';

export function SignedInGate({ sessionStore }) {
  const session = useStore(sessionStore);
  const { link, dismissLink } = useSignInLink(session);
  if (session.error) throw session.error;

  function renderContent() {
    if (!session.isReady) {
      return (
        <Screen>
          <LoadingState />
        </Screen>
      );
    }
    if (session.account) return <SignedInApp />;
    if (link) return <EmailLinkScreen key={link} link={link} onCancel={dismissLink} />;
    return <SignedOutNavigator />;
  }

  return <SessionContext value={session}>{renderContent()}</SessionContext>;
}
