import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useRef } from 'react';
import { Banner } from '../../components/Banner.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRouteParams } from '../../hooks/useRouteParams.js';
import { joinDetails } from '../../lib/formatText.js';
import { POSITION_LABELS } from '../../lib/labels.js';
import { useLibrary } from '../library/services.js';
import { useRosterEntry } from '../roster/services.js';
import { PlayerReport } from './components/PlayerReport.js';

function describePlayer({ jersey, position, removedAt }) {
  return joinDetails(
    jersey !== null && `#${jersey}`,
    POSITION_LABELS[position],
    removedAt !== null && 'Former player',
  );
}

export function PlayerDetailScreen({ navigation }) {
  const [{ playerId, workout: sourceId }, setParams] = useRouteParams();
  const { status: rosterStatus, rosterEntry } = useRosterEntry(playerId);
  const { getItemName } = useLibrary();
  const scrollRef = useRef(null);

  const setSourceId = useCallback(
    (workout) => {
      setParams({ workout });
      scrollRef.current.scrollTo({ y: 0 });
    },
    [setParams],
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
      <PlayerReport playerId={playerId} sourceId={sourceId} onSelectSource={setSourceId} />
    </StackScreen>
  );
}
