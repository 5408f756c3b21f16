import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { watchAccount } from '../features/auth/services.js';
import {
  getPreferences,
  loadPreferences,
  resetPreferences,
  updatePreferences,
} from '../lib/preferences.js';
import { snapshotStorage } from '../lib/sync/snapshotStorage';
import { openSyncClient } from '../lib/sync/syncClient.js';
import { showConflictToast } from './notices/showConflictToast.js';

/**
 * Keeps one sync client open for the signed-in coach. It lives outside React because Android
 * unmounts the tree when the activity closes, while the JavaScript runtime keeps running.
 * Returns a store of {isReady, error, auth, pushGateway, account, sync}.
 */
export function startSession({ auth, functions, openFirestore }, pushGateway) {
  const store = createStore(() => ({
    isReady: false,
    error: null,
    auth,
    pushGateway,
    account: null,
    sync: null,
  }));

  function openSync(account) {
    return openSyncClient({
      db: openFirestore(),
      functions,
      coachId: account.id,
      outboxStorage: AsyncStorage,
      snapshotStorage,
      createId: randomUUID,
      onConflict: showConflictToast,
    });
  }

  async function switchAccount(account) {
    const previous = store.getState();
    if (previous.isReady && previous.account?.id === account?.id) return;
    if (previous.sync) {
      store.setState({ isReady: false });
      await previous.sync.close();
      await resetPreferences();
    }
    await updatePreferences({ account });
    store.setState({ isReady: true, account, sync: account && (await openSync(account)) });
  }

  // Firebase Auth reports a restored user only after a network request, which can take a minute
  // on a weak signal. The stored account lets the app show its saved data meanwhile.
  async function restoreAccount() {
    await loadPreferences();
    const { account } = getPreferences();
    if (account) await switchAccount(account);
  }

  let lastTransition = Promise.resolve();
  function enqueueTransition(transition) {
    lastTransition = lastTransition.then(transition).catch((error) => store.setState({ error }));
  }

  enqueueTransition(restoreAccount);
  watchAccount(auth, (account) => enqueueTransition(() => switchAccount(account)));
  return store;
}
