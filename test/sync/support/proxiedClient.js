import { signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectClient } from '../../../dev/emulators/client.js';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../../../dev/emulators/settings.js';
import { startProxy } from './proxy.js';

// Firestore logs every failed connection attempt as an error.
setLogLevel('silent');

/**
 * Signs `user` in on a client that reaches Firestore and Functions through `proxies`.
 * Auth connects directly, which stands in for the session that a phone restores from storage.
 */
export async function connectProxiedClient(user) {
  const client = connectClient();
  const proxies = {
    firestore: await startProxy(EMULATOR_PORTS.firestore),
    functions: await startProxy(EMULATOR_PORTS.functions),
  };
  connectFirestoreEmulator(client.db, EMULATOR_HOST, proxies.firestore.port);
  connectFunctionsEmulator(client.functions, EMULATOR_HOST, proxies.functions.port);
  await signInWithEmailAndPassword(client.auth, user.email, user.password);

  async function dispose() {
    await Promise.all([client.dispose(), proxies.firestore.close(), proxies.functions.close()]);
  }
  return { ...client, proxies, dispose };
}
