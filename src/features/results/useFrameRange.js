import { getFrameRange } from 'arcbook-functions/domain/timeFrames.js';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useToday.js';

export const DEFAULT_FRAME = { kind: '30d' };

/** Returns the range of `frame` in the device's time zone; it moves on at midnight. */
export function useFrameRange(frame) {
  const today = useToday();
  return useMemo(() => getFrameRange(frame, today), [frame, today]);
}
