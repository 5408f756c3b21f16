import { renderHookAsync } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { SessionContext } from '../../../src/hooks/useSession.js';
import { CurrentTeamContext } from '../../../src/hooks/useTeam.js';
import { createLiveQueries } from '../../../src/lib/sync/liveQueries.js';

let liveQueries;

// Clears the timers that release the queries.
afterEach(() => liveQueries.closeQueries(() => true));

/** Renders `useHook` on an offline device. `getStoredRecords(spec)` returns a query's snapshot. */
export function renderOfflineHook(useHook, { ledgerMonths = [], getStoredRecords }) {
  liveQueries = createLiveQueries({
    listen: () => () => {},
    snapshotStore: { loadRecords: async (key) => getStoredRecords(JSON.parse(key)) },
  });
  const sync = {
    connectionStore: createStore(() => ({ isOffline: true })),
    outbox: { store: createStore(() => ({ entries: [] })) },
    liveQueries,
  };
  const session = { sync, account: { id: 'dana' } };
  const currentTeam = { teamId: 'team', team: { id: 'team', ledgerMonths } };

  function Providers({ children }) {
    return (
      <SessionContext value={session}>
        <CurrentTeamContext value={currentTeam}>{children}</CurrentTeamContext>
      </SessionContext>
    );
  }
  return renderHookAsync(useHook, { wrapper: Providers });
}
