import Constants from 'expo-constants';
import {
  createUserWithEmailAndPassword,
  getIdTokenResult,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Platform } from 'react-native';
import { useServerRecords } from '../../hooks/useLiveRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { updatePreferences } from '../../lib/preferences.js';
import { rethrowAuthError } from './authErrors.js';

/** Calls `onChange` with {id, email}, or with null when signed out. */
export function watchAccount(auth, onChange) {
  return onAuthStateChanged(auth, (user) => onChange(user && { id: user.uid, email: user.email }));
}

export async function signInWithPassword(auth, { email, password }) {
  await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
}

/** ProfileGate creates the profile from the stored name once the account's Firestore is open. */
export async function createAccount(auth, { displayName, email, password }) {
  await updatePreferences({ signUp: { email, displayName } });
  await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
}

/** Naming the phone apps makes Firebase send a Hosting link that opens them. */
function getLinkSettings() {
  if (Platform.OS === 'web') return { url: `${window.location.origin}/`, handleCodeInApp: true };
  const { ios, android, extra } = Constants.expoConfig;
  return {
    url: `https://${extra.firebase.authDomain}/`,
    handleCodeInApp: true,
    iOS: { bundleId: ios.bundleIdentifier },
    android: { packageName: android.package },
  };
}

export async function sendSignInLink(auth, email) {
  await sendSignInLinkToEmail(auth, email, getLinkSettings()).catch(rethrowAuthError);
  await updatePreferences({ linkEmail: email });
}

export function isSignInLink(auth, url) {
  return Boolean(url) && isSignInWithEmailLink(auth, url);
}

export async function signInWithLink(auth, email, link) {
  await signInWithEmailLink(auth, email, link).catch(rethrowAuthError);
}

/** Succeeds for an unknown address too, so the screen does not reveal who has an account. */
export async function sendPasswordReset(auth, email) {
  await sendPasswordResetEmail(auth, email).catch((error) => {
    if (error.code !== 'auth/user-not-found') rethrowAuthError(error);
  });
}

export async function sendVerificationEmail(auth) {
  await sendEmailVerification(auth.currentUser).catch(rethrowAuthError);
}

/** Reads the token's claim, which the rules check; it turns true only on a forced refresh. */
export async function fetchIsEmailVerified(auth) {
  await auth.authStateReady();
  const cachedToken = await getIdTokenResult(auth.currentUser);
  if (cachedToken.claims.email_verified) return true;
  const refreshedToken = await getIdTokenResult(auth.currentUser, true);
  return refreshedToken.claims.email_verified === true;
}

/** Discards unsent edits and signs out; the session then closes Firestore and wipes snapshots. */
export async function signOutCoach({ auth, sync }) {
  await sync.outbox.clear();
  await signOut(auth);
}

export function useProfile() {
  const { account } = useSession();
  const { status, records } = useServerRecords([{ collection: 'coaches', id: account.id }]);
  return { status, profile: records[0] };
}

export function createProfile({ account, sync }, { displayName }) {
  const profile = { email: account.email, displayName, createdAt: serverTimestamp() };
  return setDoc(doc(sync.db, 'coaches', account.id), profile);
}
