import { memo, useDeferredValue, useState } from 'react';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { TrendCard } from '../chart/TrendCard.js';
import { usePlayerReport } from '../usePlayerReport.js';
import { useTimeFrame } from '../useTimeFrame.js';
import { HeadlineFigures } from './HeadlineFigures.js';
import { PlayerBreakdown } from './PlayerBreakdown.js';
import { TimeFrameSelector } from './TimeFrameSelector.js';

/** A player's figures in the selected time frame. `sourceId` narrows them to one workout or drill. */
export const PlayerReport = memo(function PlayerReport({ playerId, sourceId, onSelectSource }) {
  const { frame, range, setFrame } = useTimeFrame();
  const report = usePlayerReport({ playerId, range, sourceId });
  const [metric, setMetric] = useState('fg');
  // The sections below the chart start off screen, so they render after the first paint.
  const deferredReport = useDeferredValue(report, null);

  return (
    <>
      <TimeFrameSelector frame={frame} range={range} onChange={setFrame} />
      {report.status === 'ready' ? (
        <>
          <HeadlineFigures
            line={report.line}
            previousLine={report.previousLine}
            range={range}
            metric={metric}
            onSelect={setMetric}
          />
          <TrendCard report={report} metric={metric} playerId={playerId} />
          {deferredReport?.status === 'ready' ? (
            <PlayerBreakdown report={deferredReport} onSelectSource={onSelectSource} />
          ) : null}
        </>
      ) : (
        <QueryFallback status={report.status} />
      )}
    </>
  );
});
