import { buildAssignmentContent } from 'arcbook-functions/domain/assignmentContent.js';
import { getDueTimes } from 'arcbook-functions/domain/repeats.js';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { EditorScreen } from '../../components/EditorScreen.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { StackScreen } from '../../components/StackScreen.js';
import { combineStatuses } from '../../hooks/useLiveRecords.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { UserFacingError } from '../../lib/errors.js';
import { useLibrary } from '../library/services.js';
import { useRoster } from '../roster/services.js';
import { assignFormSchema, getAssignFormDefaults } from './assignForm.js';
import { DueFields } from './components/DueFields.js';
import { ItemField } from './components/ItemField.js';
import { PlayersField } from './components/PlayersField.js';
import { createAssignments } from './services.js';
import { useSelectedDay } from './useSelectedDay.js';

const NO_PLAYERS_STATE = {
  icon: Users,
  title: 'Add a player first',
  message: 'There’s nobody on the roster to assign work to.',
  actionLabel: 'Add player',
};
const NO_DRILLS_STATE = {
  icon: Target,
  title: 'Create a drill first',
  message: 'The library has nothing to assign yet.',
  actionLabel: 'New drill',
};

function findItem(library, itemId) {
  const workout = library.workouts.find(({ id }) => id === itemId);
  if (workout) return { workout, drills: library.getDrills(workout.drillIds) };
  const drill = library.drills.find(({ id }) => id === itemId);
  if (!drill) throw new UserFacingError('That workout or drill was just deleted. Choose another.');
  return { drills: [drill] };
}

export function AssignScreen({ navigation }) {
  const { sync } = useSession();
  const { teamId } = useTeam();
  const library = useLibrary();
  const roster = useRoster();
  const [selectedDay] = useSelectedDay();
  const scrollRef = useRef(null);

  function saveAssignments(values) {
    const playerIds = values.playerIds ?? roster.currentEntries.map((entry) => entry.playerId);
    const content = buildAssignmentContent({ ...findItem(library, values.itemId), playerIds });
    return createAssignments(sync, { teamId, content, dueTimes: getDueTimes(values) });
  }

  const form = useSchemaForm({
    schema: assignFormSchema,
    defaultValues: getAssignFormDefaults(selectedDay),
    onSubmit: saveAssignments,
    isSingleUse: true,
  });

  function renderPrerequisite(emptyState, screenName) {
    return (
      <StackScreen title="Assign">
        <EmptyState {...emptyState} onAction={() => navigation.navigate(screenName)} />
      </StackScreen>
    );
  }

  const status = combineStatuses(library.status, roster.status);
  if (status !== 'ready') return <QueryFallbackScreen title="Assign" status={status} />;
  if (roster.currentEntries.length === 0) return renderPrerequisite(NO_PLAYERS_STATE, 'AddPlayer');
  if (library.drills.length === 0) return renderPrerequisite(NO_DRILLS_STATE, 'DrillEditor');

  const showInSchedule = () =>
    navigation.popTo('Home', { screen: 'Schedule', params: { day: form.getValues('day') } });

  return (
    <EditorScreen
      title="Assign"
      form={form}
      saveLabel="Assign"
      scrollRef={scrollRef}
      onExit={showInSchedule}
    >
      <ItemField control={form.control} scrollRef={scrollRef} />
      <DueFields control={form.control} scrollRef={scrollRef} />
      <PlayersField control={form.control} scrollRef={scrollRef} entries={roster.currentEntries} />
    </EditorScreen>
  );
}
