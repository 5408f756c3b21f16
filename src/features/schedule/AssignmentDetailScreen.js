import { sumShots } from 'arcbook-functions/domain/shooting.js';
import { isAssignmentActive } from 'arcbook-functions/domain/statuses.js';
import { FlatList } from 'react-native';
import { YStack } from 'tamagui';
import { FewShotsNote } from '../../components/FewShotsNote.js';
import { ListHeader } from '../../components/ListHeader.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { listContentStyle } from '../../components/Screen.js';
import { StackScreen } from '../../components/StackScreen.js';
import { formatDateTime } from '../../lib/formatDates.js';
import { AssignmentSummary } from './components/AssignmentSummary.js';
import { CancelAssignmentButton } from './components/CancelAssignmentButton.js';
import { TargetCard } from './components/TargetCard.js';
import { useAssignment } from './useAssignment.js';

export function AssignmentDetailScreen({ route }) {
  const { status, assignment, hasResults, targetsStatus, targets } = useAssignment(
    route.params.assignmentId,
  );
  if (!assignment) return <QueryFallbackScreen title="Assignment" status={status} />;

  const completedCount = targets.filter((target) => target.status === 'completed').length;
  // Offline the targets can be unavailable; the server then refuses if there are results.
  const canCancel = isAssignmentActive(assignment) && targetsStatus !== 'loading' && !hasResults;

  const listHeader = (
    <YStack gap="$3">
      <AssignmentSummary assignment={assignment} />
      {canCancel ? <CancelAssignmentButton assignment={assignment} /> : null}
      {targetsStatus === 'ready' && targets.length > 0 ? (
        <ListHeader title="Players" detail={`${completedCount} of ${targets.length} completed`} />
      ) : null}
    </YStack>
  );

  return (
    <StackScreen
      title={assignment.name}
      subtitle={`Due ${formatDateTime(assignment.dueAt)}`}
      isScrollable={false}
    >
      <FlatList
        data={targets}
        keyExtractor={(target) => target.playerId}
        renderItem={({ item }) => <TargetCard assignment={assignment} target={item} />}
        initialNumToRender={5}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <>
            <FewShotsNote tallies={targets.map((target) => sumShots(target.sets))} />
            {targetsStatus === 'ready' ? null : <QueryFallback status={targetsStatus} />}
          </>
        }
        contentContainerStyle={listContentStyle}
      />
    </StackScreen>
  );
}
