import { getDay } from 'arcbook-functions/domain/days.js';
import { groupBy } from 'arcbook-functions/domain/groupBy.js';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { useToday } from '../../hooks/useToday.js';
import { WeekAgenda } from './components/WeekAgenda.js';
import { WeekNavigation } from './components/WeekNavigation.js';
import { WeekStrip } from './components/WeekStrip.js';
import { useWeekAssignments } from './services.js';
import { useSelectedDay } from './useSelectedDay.js';

export function ScheduleScreen({ navigation }) {
  const today = useToday();
  const [selectedDay, selectDay] = useSelectedDay();
  const { status, assignments, week } = useWeekAssignments(selectedDay);
  const assignmentsByDay = groupBy(assignments, (assignment) => getDay(assignment.dueAt));
  const openAssign = () => navigation.navigate('Assign', { day: selectedDay });

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      footer={<Button label="Assign" icon={Plus} onPress={openAssign} />}
    >
      <WeekNavigation week={week} selectedDay={selectedDay} today={today} onSelectDay={selectDay} />
      <WeekStrip
        week={week}
        selectedDay={selectedDay}
        today={today}
        assignmentsByDay={assignmentsByDay}
        onSelectDay={selectDay}
      />
      <WeekAgenda
        key={week.firstDay}
        status={status}
        selectedDay={selectedDay}
        assignmentsByDay={assignmentsByDay}
      />
    </Screen>
  );
}
