import { useRef, useState } from 'react';
import { getErrorMessage } from '../lib/errors.js';

const IDLE_STATE = { isBusy: false, isDone: false, error: null };

/**
 * Returns {run, reset, isBusy, isDone, error}. `run` calls `action` unless a call is in progress,
 * so a double tap acts once. With `isSingleUse` it also ignores calls after the first success.
 */
export function useAsyncAction(action, { isSingleUse = false } = {}) {
  const [state, setState] = useState(IDLE_STATE);
  const isLockedRef = useRef(false);

  async function run(...args) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setState({ ...IDLE_STATE, isBusy: true });
    try {
      await action(...args);
      isLockedRef.current = isSingleUse;
      setState({ ...IDLE_STATE, isDone: true });
    } catch (error) {
      isLockedRef.current = false;
      setState({ ...IDLE_STATE, error: getErrorMessage(error) });
    }
  }

  return { ...state, run, reset: () => setState(IDLE_STATE) };
}
