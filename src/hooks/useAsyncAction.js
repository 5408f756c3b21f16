import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { getErrorMessage } from '../lib/errors.js';

const IDLE_STATE = { isBusy: false, isDone: false, error: null };

/**
 * Returns {run, store}, where `store` holds {isBusy, isDone, error}. `run` calls `action`
 * unless a call is in progress, so a double tap acts once. With `isSingleUse` it also ignores calls
 * after the first success.
 */
export function useActionRunner(action, { isSingleUse = false } = {}) {
  const [store] = useState(() => createStore(() => IDLE_STATE));

  async function run(...args) {
    const { isBusy, isDone } = store.getState();
    if (isBusy || (isDone && isSingleUse)) return;
    store.setState({ ...IDLE_STATE, isBusy: true });
    try {
      await action(...args);
      store.setState({ ...IDLE_STATE, isDone: true });
    } catch (error) {
      store.setState({ ...IDLE_STATE, error: getErrorMessage(error) });
    }
  }

  return { run, store };
}

/** Returns {run, isBusy, isDone, error}, and re-renders as the state of useActionRunner changes. */
export function useAsyncAction(action, options) {
  const { run, store } = useActionRunner(action, options);
  return { ...useStore(store), run };
}
