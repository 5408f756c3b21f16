import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'preferences';

/**
 * account     {id, email} of the signed-in coach
 * lastTeamId  the team to open at start
 * linkEmail   the address that a sign-in link was last sent to from this device
 * signUp      {email, displayName} typed at sign-up, for the profile that is created next
 */
const DEFAULT_PREFERENCES = { account: null, lastTeamId: null, linkEmail: null, signUp: null };

let preferences = DEFAULT_PREFERENCES;

export async function loadPreferences() {
  preferences = { ...DEFAULT_PREFERENCES, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
}

export function getPreferences() {
  return preferences;
}

/** Preferences are conveniences, so a storage failure is logged, not thrown. */
export async function updatePreferences(changes) {
  preferences = { ...preferences, ...changes };
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  } catch (error) {
    console.warn(`Saving preferences failed: keys=${Object.keys(changes)}`, error);
  }
}

export function resetPreferences() {
  return updatePreferences(DEFAULT_PREFERENCES);
}
