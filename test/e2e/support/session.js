import { test } from '@playwright/test';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { connectClient } from '../../../dev/emulators/client.js';
import { FIREBASE_OPTIONS } from '../../../dev/emulators/settings.js';
import { getButton, getField } from './locators.js';

const AUTH_STORAGE_KEY = `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;

/** Loads `path` on a device where `coach` is already signed in. */
export async function openApp(page, coach, path = '/') {
  const client = connectClient();
  const { user } = await signInWithEmailAndPassword(client.auth, coach.email, coach.password);
  const localStorage = [{ name: AUTH_STORAGE_KEY, value: JSON.stringify(user) }];
  await client.dispose();

  const origin = test.info().project.use.baseURL;
  await page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
  await page.goto(path);
}

export function getTeamPath(team, screenPath) {
  return `/teams/${team.id}/${screenPath}`;
}

export function openTeamScreen(page, team, screenPath, coach = team.head) {
  return openApp(page, coach, getTeamPath(team, screenPath));
}

export async function submitSignInForm(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();
}
