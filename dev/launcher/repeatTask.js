/** Runs `task` now and `intervalMs` after each run, until the launcher stops. Logs each failure. */
export function repeatTask({ signal }, { name, intervalMs, task }) {
  async function runTask() {
    if (signal.aborted) return;
    try {
      await task();
    } catch (error) {
      if (!signal.aborted) console.error(`${name} failed:`, error);
    }
    setTimeout(runTask, intervalMs);
  }

  runTask();
}
