import { useTeamLedgers } from './services.js';
import { DEFAULT_FRAME, useFrameRange } from './useFrameRange.js';

/** Returns the team's ledgers for the default frame, which stay live while the team is open. */
export function useRecentLedgers() {
  return useTeamLedgers(useFrameRange(DEFAULT_FRAME)).loadedRecords;
}
