import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { NewTeamScreen } from '../features/teams/NewTeamScreen.js';
import { TeamPickerScreen } from '../features/teams/TeamPickerScreen.js';
import { getPreferences } from '../lib/preferences.js';
import { AppNavigationContainer, STACK_OPTIONS } from './AppNavigationContainer.js';
import { TEAM_LINKING_CONFIG, TeamNavigator } from './TeamNavigator.js';

const Stack = createNativeStackNavigator();

const LINKING_CONFIG = {
  initialRouteName: 'TeamPicker',
  screens: {
    TeamPicker: 'teams',
    NewTeam: 'new-team',
    Team: { path: 'teams/:teamId', ...TEAM_LINKING_CONFIG },
  },
};

export function SignedInNavigator() {
  const [{ lastTeamId }] = useState(getPreferences);
  return (
    <AppNavigationContainer linkingConfig={LINKING_CONFIG}>
      <Stack.Navigator
        initialRouteName={lastTeamId ? 'Team' : 'TeamPicker'}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="TeamPicker" component={TeamPickerScreen} />
        <Stack.Screen name="NewTeam" component={NewTeamScreen} />
        <Stack.Screen
          name="Team"
          component={TeamNavigator}
          initialParams={{ teamId: lastTeamId }}
        />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
