import { useNetworkState } from 'expo-network';
import { useEffect, useRef } from 'react';
import { useForegroundEffect } from '../hooks/useForegroundEffect.js';
import { useSession } from '../hooks/useSession.js';

/** Retests the connection when the device's network changes, or the app resumes while offline. */
export function useReconnection() {
  const { sync } = useSession();
  const { isConnected, isInternetReachable } = useNetworkState();
  const hasNetwork = isConnected !== false && isInternetReachable !== false;
  const hadNetworkRef = useRef(hasNetwork);

  useEffect(() => {
    if (hasNetwork !== hadNetworkRef.current) sync.reconnect();
    hadNetworkRef.current = hasNetwork;
  }, [sync, hasNetwork]);

  useForegroundEffect(sync.reconnectIfOffline);
}
