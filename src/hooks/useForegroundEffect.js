import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount, when it changes, and each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
