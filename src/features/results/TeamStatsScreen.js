import { sortTeamRows } from 'arcbook-functions/domain/teamStats.js';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCallback, useState } from 'react';
import { SectionList } from 'react-native';
import { XStack, YStack } from 'tamagui';
import { Deferred } from '../../components/Deferred.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FewShotsNote } from '../../components/FewShotsNote.js';
import { Note } from '../../components/Note.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { SectionHeading } from '../../components/Text.js';
import { combineStatuses } from '../../hooks/useLiveRecords.js';
import { formatDayRange } from '../../lib/formatDates.js';
import { useRoster } from '../roster/services.js';
import { SortButton, StatsHeader } from './components/StatsHeader.js';
import { StatsRow } from './components/StatsRow.js';
import { TimeFrameSelector } from './components/TimeFrameSelector.js';
import { useTeamStats } from './services.js';
import { toFrameParams, useTimeFrame } from './useTimeFrame.js';

const NAME_COLUMN = { key: 'name', heading: 'Sort by name', name: 'name' };
const CONTENT_STYLE = { ...listContentStyle, gap: 0 };
const ROWS_PER_SCREEN = 8;

export function TeamStatsScreen({ navigation }) {
  const roster = useRoster();
  const { frame, range, setFrame } = useTimeFrame();
  const { status: statsStatus, rows, total } = useTeamStats(roster.entries, range);
  const [sort, setSort] = useState({ column: 'fg', isDescending: true });
  const status = combineStatuses(roster.status, statsStatus);

  const openPlayer = useCallback(
    ({ rosterEntry: { playerId } }) =>
      navigation.navigate('PlayerDetail', { playerId, ...toFrameParams(frame) }),
    [navigation, frame],
  );

  if (roster.status === 'ready' && rows.length === 0) {
    return (
      <Screen hasTabBar>
        <EmptyState
          icon={ChartLine}
          title="No stats yet"
          message="Add players and assign a workout to see their shooting."
          actionLabel="Add player"
          onAction={() => navigation.navigate('AddPlayer')}
        />
      </Screen>
    );
  }

  const sortedRows = sortTeamRows(rows, sort.column, sort.isDescending);
  const currentRows = sortedRows.filter(({ rosterEntry }) => rosterEntry.removedAt === null);
  const formerRows = sortedRows.filter(({ rosterEntry }) => rosterEntry.removedAt !== null);
  const hasFormerShots = formerRows.some((row) => row.shots.attempted > 0);

  function renderRow(row) {
    if (row === total) {
      return (
        <StatsRow
          title="Team"
          detail={hasFormerShots ? 'with former players' : null}
          row={row}
          sortedColumn={sort.column}
        />
      );
    }
    const { displayName, jersey } = row.rosterEntry;
    return (
      <>
        {row === formerRows[0] ? (
          <SectionHeading marginTop="$4" marginBottom="$3">
            Former players
          </SectionHeading>
        ) : null}
        <StatsRow
          title={displayName}
          detail={jersey === null ? null : `#${jersey}`}
          row={row}
          sortedColumn={sort.column}
          onOpen={openPlayer}
        />
      </>
    );
  }

  function renderItem({ item, index }) {
    return index < ROWS_PER_SCREEN ? renderRow(item) : <Deferred>{renderRow(item)}</Deferred>;
  }

  const listHeader = (
    <>
      <TimeFrameSelector frame={frame} range={range} onChange={setFrame} />
      <XStack alignItems="center" justifyContent="space-between" gap="$2">
        <Note flexShrink={1}>{range.firstDay ? formatDayRange(range) : 'All results'}</Note>
        <SortButton column={NAME_COLUMN} sort={sort} onSort={setSort} alignItems="flex-end" />
      </XStack>
    </>
  );
  const listFooter = (
    <YStack gap="$1" paddingTop="$2">
      <Note>
        Att counts every shot, free throws included. Done% is completed out of completed and missed
        assignments.
      </Note>
      <FewShotsNote tallies={rows.flatMap(({ fg, two, three }) => [fg, two, three])} />
    </YStack>
  );

  return (
    <Screen hasTabBar isScrollable={false}>
      <SectionList
        stickySectionHeadersEnabled
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={3}
        sections={
          status === 'ready' ? [{ key: 'table', data: [total, ...currentRows, ...formerRows] }] : []
        }
        // Rows hold no state. Keyed by rank, a new order updates them instead of remounting them.
        keyExtractor={(_, index) => String(index)}
        renderSectionHeader={() => <StatsHeader sort={sort} onSort={setSort} />}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListFooterComponent={status === 'ready' ? listFooter : null}
        ListEmptyComponent={<QueryFallback status={status} />}
        contentContainerStyle={CONTENT_STYLE}
      />
    </Screen>
  );
}
