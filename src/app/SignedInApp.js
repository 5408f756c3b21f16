import { ScreenNoticeContext } from '../components/ScreenNoticeContext.js';
import { ProfileGate } from '../features/auth/ProfileGate.js';
import { SyncNotice } from './notices/SyncNotice.js';
import { SignedInNavigator } from './SignedInNavigator.js';
import { useReconnection } from './useReconnection.js';

const SYNC_NOTICE = <SyncNotice />;

export function SignedInApp() {
  useReconnection();
  return (
    <ScreenNoticeContext value={SYNC_NOTICE}>
      <ProfileGate>
        <SignedInNavigator />
      </ProfileGate>
    </ScreenNoticeContext>
  );
}
