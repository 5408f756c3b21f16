import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { ListRow } from '../../../components/ListRow.js';
import { Note } from '../../../components/Note.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { listContentStyle } from '../../../components/Screen.js';
import { AssignmentChip } from '../../../components/StatusChips.js';
import { SectionHeading } from '../../../components/Text.js';
import { formatDayWithWeekday, formatTime } from '../../../lib/formatDates.js';
import { formatCount, joinDetails } from '../../../lib/formatText.js';
import { space } from '../../../theme/tokens.js';

const DAY_STYLE = { gap: space[2], paddingTop: space[2] };

function DayAgenda({ day, assignments = [], isSelected, onLayout }) {
  const navigation = useNavigation();
  return (
    <View style={DAY_STYLE} onLayout={onLayout}>
      <SectionHeading tone={isSelected ? 'accent' : 'secondary'}>
        {formatDayWithWeekday(day)}
      </SectionHeading>
      {assignments.length === 0 ? <Note>Nothing due this day.</Note> : null}
      {assignments.map((assignment) => (
        <ListRow
          key={assignment.id}
          title={assignment.name}
          subtitle={joinDetails(
            formatTime(assignment.dueAt),
            formatCount(assignment.playerIds.length, 'player'),
          )}
          right={<AssignmentChip assignment={assignment} />}
          onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
        />
      ))}
    </View>
  );
}

/** The week's assignments by day, scrolled to the selected day. */
export function WeekAgenda({ status, selectedDay, assignmentsByDay }) {
  const scrollRef = useRef(null);
  const isReady = status === 'ready';
  const days = new Set(assignmentsByDay.keys());
  if (isReady && days.size > 0) days.add(selectedDay);

  function renderDay(day) {
    const assignments = assignmentsByDay.get(day);
    if (day !== selectedDay) return <DayAgenda key={day} day={day} assignments={assignments} />;
    // Its own key remounts a newly selected day, so that it reports its position.
    return (
      <DayAgenda
        key={`selected-${day}`}
        isSelected
        day={day}
        assignments={assignments}
        onLayout={({ nativeEvent }) => scrollRef.current?.scrollTo({ y: nativeEvent.layout.y })}
      />
    );
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={listContentStyle}>
      {[...days].sort().map(renderDay)}
      {isReady ? null : <QueryFallback status={status} />}
      {isReady && days.size === 0 ? (
        <EmptyState
          icon={CalendarDays}
          title="Nothing due this week"
          message="Assign a workout or a drill to your players."
        />
      ) : null}
    </ScrollView>
  );
}
