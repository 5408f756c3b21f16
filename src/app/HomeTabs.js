import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Users from 'lucide-react-native/icons/users';
import { enableScreens } from 'react-native-screens';
import { Backdrop } from '../components/Backdrop.js';
import { Icon } from '../components/Icon.js';
import { TabBar } from '../components/TabBar.js';
import { FeedScreen } from '../features/feed/FeedScreen.js';
import { useHasUnreadEvents } from '../features/feed/services.js';
import { LibraryScreen } from '../features/library/LibraryScreen.js';
import { TeamStatsScreen } from '../features/results/TeamStatsScreen.js';
import { RosterScreen } from '../features/roster/RosterScreen.js';
import { ScheduleScreen } from '../features/schedule/ScheduleScreen.js';
import { TeamHeader } from '../features/teams/components/TeamHeader.js';
import { SyncNotice } from './notices/SyncNotice.js';

// Hides the inactive tabs, which are transparent. It is the default only on phones.
enableScreens();

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

function createTabOptions(title, icon) {
  return { title, tabBarIcon: ({ color, size }) => <Icon icon={icon} color={color} size={size} /> };
}

export function HomeTabs() {
  const hasUnreadEvents = useHasUnreadEvents();
  const feedOptions = { ...createTabOptions('Feed', Activity), tabBarBadge: hasUnreadEvents };

  return (
    <Backdrop>
      <TeamHeader />
      <SyncNotice />
      <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Feed" component={FeedScreen} options={feedOptions} />
        <Tab.Screen
          name="Roster"
          component={RosterScreen}
          options={createTabOptions('Roster', Users)}
        />
        <Tab.Screen
          name="Library"
          component={LibraryScreen}
          options={createTabOptions('Workouts', ClipboardList)}
        />
        <Tab.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={createTabOptions('Schedule', CalendarDays)}
        />
        <Tab.Screen
          name="Stats"
          component={TeamStatsScreen}
          options={createTabOptions('Stats', ChartLine)}
        />
      </Tab.Navigator>
    </Backdrop>
  );
}
