import { fetchJson } from './fetchJson.js';
import { AUTH_URL, PROJECT_ID } from './settings.js';

/** Returns each unused link as `{email, requestType, oobCode, oobLink}`, oldest first. */
export async function listMailedLinks() {
  const { oobCodes } = await fetchJson(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return oobCodes;
}

/** Returns the newest unused link addressed to `email`, or undefined. */
export async function findLatestMailedLink(email) {
  const links = await listMailedLinks();
  return links.findLast((link) => link.email === email);
}
