import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** {auth, pushGateway, account, sync}. `account` and `sync` are null while signed out. */
export const SessionContext = createContext(null);

export function useSession() {
  return useContext(SessionContext);
}

export function useIsOffline() {
  return useStore(useSession().sync.connectionStore, (state) => state.isOffline);
}

/** Returns the outbox entries that a coach should hear about; read marks have no label. */
export function useUnsentEntries() {
  const { entries } = useStore(useSession().sync.outbox.store);
  return entries.filter((entry) => entry.label);
}
