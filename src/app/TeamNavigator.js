import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DrillEditorScreen } from '../features/library/DrillEditorScreen.js';
import { WorkoutEditorScreen } from '../features/library/WorkoutEditorScreen.js';
import { PlayerDetailScreen } from '../features/results/PlayerDetailScreen.js';
import { ResultScreen } from '../features/results/ResultScreen.js';
import { AddPlayerScreen } from '../features/roster/AddPlayerScreen.js';
import { EditPlayerScreen } from '../features/roster/EditPlayerScreen.js';
import { AssignmentDetailScreen } from '../features/schedule/AssignmentDetailScreen.js';
import { AssignScreen } from '../features/schedule/AssignScreen.js';
import { RenameTeamScreen } from '../features/teams/RenameTeamScreen.js';
import { TeamGate } from '../features/teams/TeamGate.js';
import { TeamSettingsScreen } from '../features/teams/TeamSettingsScreen.js';
import { useTeam } from '../hooks/useTeam.js';
import { STACK_OPTIONS } from './AppNavigationContainer.js';
import { HomeTabs } from './HomeTabs.js';
import { TeamSubscriptions } from './TeamSubscriptions.js';

const Stack = createNativeStackNavigator();

export const TEAM_LINKING_CONFIG = {
  initialRouteName: 'Home',
  screens: {
    Home: {
      screens: {
        Feed: 'feed',
        Roster: 'roster',
        Library: 'library',
        Schedule: 'schedule',
        Stats: 'stats',
      },
    },
    PlayerDetail: 'players/:playerId',
    EditPlayer: 'players/:playerId/edit',
    AddPlayer: 'add-player',
    DrillEditor: 'drill/:drillId?',
    WorkoutEditor: 'workout/:workoutId?',
    Assign: 'assign',
    AssignmentDetail: 'assignments/:assignmentId',
    Result: 'assignments/:assignmentId/players/:playerId',
    TeamSettings: 'settings',
    RenameTeam: 'settings/rename',
  },
};

function TeamStack() {
  const { isHeadCoach } = useTeam();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
      <Stack.Screen name="EditPlayer" component={EditPlayerScreen} />
      <Stack.Screen name="AddPlayer" component={AddPlayerScreen} />
      <Stack.Screen name="DrillEditor" component={DrillEditorScreen} />
      <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
      <Stack.Screen name="Assign" component={AssignScreen} />
      <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
      {isHeadCoach ? <Stack.Screen name="RenameTeam" component={RenameTeamScreen} /> : null}
    </Stack.Navigator>
  );
}

export function TeamNavigator({ route }) {
  const { teamId } = route.params;
  return (
    <TeamGate key={teamId} teamId={teamId}>
      <TeamStack />
      {/* Stored snapshots load in mount order, so the open screen's come first. */}
      <TeamSubscriptions />
    </TeamGate>
  );
}
