import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

/** Returns the `firebaseHooks` of createApp that connect each service to its emulator. */
export function createFirebaseHooks(host, ports) {
  return {
    configureAuth: (auth) =>
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
    configureFirestore: (db) => connectFirestoreEmulator(db, host, ports.firestore),
    configureFunctions: (functions) => connectFunctionsEmulator(functions, host, ports.functions),
  };
}
