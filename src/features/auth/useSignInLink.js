import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { isSignInLink } from './services.js';

/** Returns {link, dismissLink}: the emailed sign-in link that opened the app, until it is used. */
export function useSignInLink({ auth, account }) {
  const url = useLinkingURL();
  const [usedUrl, setUsedUrl] = useState(null);
  const link = url !== usedUrl && isSignInLink(auth, url) ? url : null;

  // Otherwise the link would be tried again at the next sign-out.
  if (link && account) setUsedUrl(link);

  return { link, dismissLink: () => setUsedUrl(link) };
}
