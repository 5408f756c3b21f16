import Activity from 'lucide-react-native/icons/activity';
import { FlatList, RefreshControl } from 'react-native';
import { YStack } from 'tamagui';
import { EmptyState } from '../../components/EmptyState.js';
import { InlineError } from '../../components/InlineError.js';
import { ListHeader } from '../../components/ListHeader.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { TextLink } from '../../components/TextLink.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { colors } from '../../theme/tokens.js';
import { FeedRow } from './components/FeedRow.js';
import { PushBanner } from './components/PushBanner.js';
import { isUnread, markEventsRead, useFeed } from './services.js';

export function FeedScreen({ navigation }) {
  const { account, sync } = useSession();
  const { teamId } = useTeam();
  const { status, events, loadMore, refresh } = useFeed();
  const unreadEvents = events.filter((event) => isUnread(event, account.id));
  // A refresh fails only when offline, which the Offline banner already reports.
  const refreshing = useAsyncAction(refresh);
  const marking = useAsyncAction(() => markEventsRead(sync, teamId, unreadEvents));

  const listHeader = (
    <YStack gap="$2">
      <PushBanner />
      {events.length > 0 ? (
        <ListHeader
          title="Activity"
          action={
            unreadEvents.length > 0 ? (
              <TextLink label={`Mark ${unreadEvents.length} as read`} onPress={marking.run} />
            ) : null
          }
        />
      ) : null}
      <InlineError message={marking.error} />
    </YStack>
  );
  const emptyState = (
    <EmptyState
      icon={Activity}
      title="No activity yet"
      message="Results and roster changes show up here."
      actionLabel="Add player"
      onAction={() => navigation.navigate('AddPlayer')}
    />
  );
  const refreshControl = (
    <RefreshControl
      refreshing={refreshing.isBusy}
      onRefresh={refreshing.run}
      tintColor={colors.cyan}
      colors={[colors.cyan]}
      progressBackgroundColor={colors.graphite}
    />
  );

  return (
    <Screen hasTabBar isScrollable={false}>
      <FlatList
        data={events}
        renderItem={({ item }) => <FeedRow event={item} />}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={status === 'ready' ? emptyState : null}
        ListFooterComponent={status === 'ready' ? null : <QueryFallback status={status} />}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
