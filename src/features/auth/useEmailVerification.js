import { useCallback, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { useIsOffline, useSession } from '../../hooks/useSession.js';
import { fetchIsEmailVerified } from './services.js';

/** Returns {isVerified, checkVerification}. `isVerified` is null until a check has succeeded. */
export function useEmailVerification() {
  const { auth } = useSession();
  const isOffline = useIsOffline();
  const [isVerified, setIsVerified] = useState(null);

  const checkVerification = useCallback(async () => {
    const result = await fetchIsEmailVerified(auth);
    setIsVerified(result);
    return result;
  }, [auth]);

  useForegroundEffect(
    useCallback(() => {
      // A failed check is repeated on reconnection and on the next return to the foreground.
      if (!isOffline) checkVerification().catch(() => {});
    }, [isOffline, checkVerification]),
  );

  return { isVerified, checkVerification };
}
