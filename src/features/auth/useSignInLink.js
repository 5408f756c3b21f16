import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { isSignInLink } from './services.js';

/** Returns {link, dismissLink}: the emailed sign-in link that opened the app, until it is used. */
export function useSignInLink({ auth, account }) {
  const url = useLinkingURL();
  const [usedUrl, setUsedUrl] = useState(null);
  const link = url !== usedUrl && isSignInLink(auth, url) ? url : null;

  // Otherwise the link would be tried again at the next sign-out.
  if (link && account) setUsedUrl(link);

  useEffect(() => {
    if (!usedUrl) return;
    // Android would deliver it again to a recreated activity.
    clearInitialURL();
    // Tapping the same link again does not change `url`.
    const subscription = Linking.addEventListener('url', (event) => {
      if (event.url === usedUrl) setUsedUrl(null);
    });
    return () => subscription.remove();
  }, [usedUrl]);

  return { link, dismissLink: () => setUsedUrl(link) };
}
