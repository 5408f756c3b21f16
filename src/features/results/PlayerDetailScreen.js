import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { StackScreen } from '../../components/StackScreen.js';
import { joinDetails } from '../../lib/formatText.js';
import { POSITION_LABELS } from '../../lib/labels.js';
import { useLibrary } from '../library/services.js';
import { useRosterEntry } from '../roster/services.js';
import { TrendCard } from './chart/TrendCard.js';
import { HeadlineFigures } from './components/HeadlineFigures.js';
import { PlayerBreakdown } from './components/PlayerBreakdown.js';
import { TimeFrameSelector } from './components/TimeFrameSelector.js';
import { usePlayerReport } from './usePlayerReport.js';
import { useTimeFrame } from './useTimeFrame.js';

function describePlayer({ jersey, position, removedAt }) {
  return joinDetails(
    jersey !== null && `#${jersey}`,
    POSITION_LABELS[position],
    removedAt !== null && 'Former player',
  );
}

export function PlayerDetailScreen({ navigation, route }) {
  const { playerId, workout: sourceId } = route.params;
  const { status: rosterStatus, rosterEntry } = useRosterEntry(playerId);
  const { getItemName } = useLibrary();
  const { frame, range, setFrame } = useTimeFrame();
  const report = usePlayerReport({ playerId, range, sourceId });
  const [metric, setMetric] = useState('fg');
  const scrollRef = useRef(null);
  // The sections below the chart start off screen, so they render after the first paint.
  const deferredReport = useDeferredValue(report, null);

  const setSourceId = useCallback(
    (workout) => {
      navigation.setParams({ workout });
      scrollRef.current.scrollTo({ y: 0 });
    },
    [navigation],
  );

  if (!rosterEntry) return <QueryFallbackScreen title="Player" status={rosterStatus} />;

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit player"
      onPress={() => navigation.navigate('EditPlayer', { playerId })}
    />
  );
  const filterBanner = sourceId ? (
    <Banner
      icon={Funnel}
      title={`Only ${getItemName(sourceId)}`}
      actionLabel="Clear filter"
      onAction={() => setSourceId(undefined)}
      marginHorizontal="$4"
      marginBottom="$2"
    />
  ) : null;

  return (
    <StackScreen
      title={rosterEntry.displayName}
      subtitle={describePlayer(rosterEntry)}
      right={rosterEntry.removedAt === null ? editButton : null}
      pinned={filterBanner}
      scrollRef={scrollRef}
    >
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
            <PlayerBreakdown report={deferredReport} onSelectSource={setSourceId} />
          ) : null}
        </>
      ) : (
        <QueryFallback status={report.status} />
      )}
    </StackScreen>
  );
}
