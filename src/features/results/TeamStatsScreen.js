import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { XStack, YStack } from 'tamagui';
import { EmptyState } from '../../components/EmptyState.js';
import { Note } from '../../components/Note.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { combineStatuses } from '../../hooks/useLiveRecords.js';
import { formatDayRange } from '../../lib/formatDates.js';
import { useRoster } from '../roster/services.js';
import { SortButton, StatsHeader } from './components/StatsHeader.js';
import { StatsRows } from './components/StatsRows.js';
import { TimeFrameSelector } from './components/TimeFrameSelector.js';
import { useTeamStats } from './services.js';
import { toFrameParams, useTimeFrame } from './useTimeFrame.js';

const NAME_COLUMN = { key: 'name', heading: 'Sort by name', name: 'name' };
const CONTENT_STYLE = { ...listContentStyle, gap: 0 };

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

  return (
    <Screen hasTabBar isScrollable={false}>
      {/* Not a sticky header, whose buttons lose taps on Android. */}
      <YStack paddingHorizontal="$4" paddingTop="$2" maxHeight="60%">
        <ScrollView alwaysBounceVertical={false}>
          <TimeFrameSelector frame={frame} range={range} onChange={setFrame} />
          <XStack alignItems="center" justifyContent="space-between" gap="$2">
            <Note flexShrink={1}>{range.firstDay ? formatDayRange(range) : 'All results'}</Note>
            <SortButton column={NAME_COLUMN} sort={sort} onSort={setSort} alignItems="flex-end" />
          </XStack>
        </ScrollView>
        {status === 'ready' ? <StatsHeader sort={sort} onSort={setSort} /> : null}
      </YStack>
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        {status === 'ready' ? (
          <StatsRows rows={rows} total={total} sort={sort} onOpen={openPlayer} />
        ) : (
          <QueryFallback status={status} />
        )}
      </ScrollView>
    </Screen>
  );
}
