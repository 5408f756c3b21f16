import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FewShotsNote } from '../../components/FewShotsNote.js';
import { ListHeader } from '../../components/ListHeader.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { SectionHeading } from '../../components/Text.js';
import { formatCount } from '../../lib/formatText.js';
import { useTeamStats } from '../results/services.js';
import { useFrameRange } from '../results/useFrameRange.js';
import { toFrameParams } from '../results/useTimeFrame.js';
import { RemovePlayerDialog } from './components/RemovePlayerDialog.js';
import { RosterRow } from './components/RosterRow.js';
import { SwipeableRosterRow } from './components/SwipeableRosterRow.js';
import { useRoster } from './services.js';

const WEEK_FRAME = { kind: '7d' };
const SEASON_PARAMS = toFrameParams({ kind: 'season' });

export function RosterScreen({ navigation }) {
  const { status, entries, currentEntries, formerEntries } = useRoster();
  const stats = useTeamStats(entries, useFrameRange(WEEK_FRAME));
  const [entryToRemove, setEntryToRemove] = useState(null);
  const openAddPlayer = () => navigation.navigate('AddPlayer');
  const openPlayer = useCallback(
    ({ playerId }, params) => navigation.navigate('PlayerDetail', { playerId, ...params }),
    [navigation],
  );

  if (entries.length === 0) {
    return (
      <Screen hasTabBar>
        {status === 'ready' ? (
          <EmptyState
            icon={Users}
            title="No players yet"
            message="Add each player with the code from their player app."
            actionLabel="Add player"
            onAction={openAddPlayer}
          />
        ) : (
          <QueryFallback status={status} />
        )}
      </Screen>
    );
  }

  const statsRows = stats.status === 'ready' ? stats.rows : [];
  const talliesByEntry = new Map(statsRows.map((row) => [row.rosterEntry, row.fg]));

  function renderEntry({ item: entry }) {
    if (entry.removedAt === null) {
      return (
        <SwipeableRosterRow
          entry={entry}
          tally={talliesByEntry.get(entry)}
          onOpen={openPlayer}
          onRemove={setEntryToRemove}
        />
      );
    }
    return (
      <>
        {entry === formerEntries[0] ? (
          <SectionHeading marginVertical="$3">Former players</SectionHeading>
        ) : null}
        <RosterRow entry={entry} onPress={() => openPlayer(entry, SEASON_PARAMS)} />
      </>
    );
  }

  return (
    <Screen hasTabBar isScrollable={false}>
      <FlatList
        data={[...currentEntries, ...formerEntries]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <ListHeader
            title={formatCount(currentEntries.length, 'player')}
            detail={
              stats.status === 'unavailable'
                ? '7-day FG% isn’t saved on this device'
                : 'FG%, last 7 days'
            }
            action={<Button label="Add player" icon={UserPlus} isCompact onPress={openAddPlayer} />}
          />
        }
        ListFooterComponent={<FewShotsNote tallies={[...talliesByEntry.values()]} />}
        contentContainerStyle={listContentStyle}
      />
      {entryToRemove ? (
        <RemovePlayerDialog entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      ) : null}
    </Screen>
  );
}
