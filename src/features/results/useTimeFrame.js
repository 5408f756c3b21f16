import { isValidFrame } from 'arcbook-functions/domain/timeFrames.js';
import { useCallback, useMemo } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams.js';
import { DEFAULT_FRAME, useFrameRange } from './useFrameRange.js';

export function toFrameParams({ kind, firstDay, lastDay }) {
  return { frame: kind, from: firstDay, to: lastDay };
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
