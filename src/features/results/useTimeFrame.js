import { getFrameRange, isValidFrame } from 'arcbook-functions/domain/timeFrames.js';
import { useCallback, useMemo } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams.js';
import { useToday } from '../../hooks/useToday.js';

export const DEFAULT_FRAME = { kind: '30d' };

export function toFrameParams({ kind, firstDay, lastDay }) {
  return { frame: kind, from: firstDay, to: lastDay };
}

/** Returns the range of `frame` in the device's time zone; it moves on at midnight. */
export function useFrameRange(frame) {
  const today = useToday();
  return useMemo(() => getFrameRange(frame, today), [frame, today]);
}

/** Returns {frame, range, setFrame}. The frame is kept in the route's params, and so in its URL. */
export function useTimeFrame() {
  const [{ frame: kind, from: firstDay, to: lastDay }, setParams] = useRouteParams();
  const frame = useMemo(() => {
    const requestedFrame = { kind, firstDay, lastDay };
    return isValidFrame(requestedFrame) ? requestedFrame : DEFAULT_FRAME;
  }, [kind, firstDay, lastDay]);
  const setFrame = useCallback((nextFrame) => setParams(toFrameParams(nextFrame)), [setParams]);

  return { frame, range: useFrameRange(frame), setFrame };
}
