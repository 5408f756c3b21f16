import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

/**
 * The app's one Firebase set-up. Each hook receives a service before its first use.
 * Sign-out terminates Firestore, so each sign-in calls `openFirestore` for a new instance.
 */
export function createFirebase(
  config,
  { configureAuth, configureFirestore, configureFunctions } = {},
) {
  const app = initializeApp(config);
  const auth = initializeAuth(app, { persistence: authPersistence });
  configureAuth?.(auth);
  const functions = getFunctions(app);
  configureFunctions?.(functions);

  function openFirestore() {
    const db = getFirestore(app);
    configureFirestore?.(db);
    return db;
  }

  return { auth, functions, openFirestore };
}
