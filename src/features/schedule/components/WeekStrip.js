import { addDays } from 'arcbook-functions/domain/days.js';
import { XStack, YStack } from 'tamagui';
import { BarLabel } from '../../../components/BarLabel.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatDayAs } from '../../../lib/formatDates.js';
import { formatCount } from '../../../lib/formatText.js';
import { colors, glows } from '../../../theme/tokens.js';

const SELECTED_STYLE = {
  borderColor: '$cyan',
  backgroundColor: '$selectedFill',
  boxShadow: glows.soft,
};

function DayButton({ day, assignmentCount, isToday, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDayAs(day, '%A, %B %-d')}, ${formatCount(assignmentCount, 'assignment')}`}
      onPress={onPress}
      flex={1}
      alignItems="center"
      gap="$1"
    >
      <BarLabel color={isToday ? colors.cyan : colors.textSecondary} fontSize={12}>
        {isToday ? 'Today' : formatDayAs(day, '%a')}
      </BarLabel>
      <YStack
        width={38}
        height={38}
        alignItems="center"
        justifyContent="center"
        backgroundColor="$cardFill"
        borderWidth={2}
        borderColor="transparent"
        borderRadius="$round"
        {...(isSelected && SELECTED_STYLE)}
      >
        <BarLabel color={isSelected ? colors.cyan : colors.text} fontSize={15}>
          {formatDayAs(day, '%-d')}
        </BarLabel>
      </YStack>
      <YStack
        width={5}
        height={5}
        opacity={assignmentCount > 0 ? 1 : 0}
        backgroundColor="$cyan"
        borderRadius="$round"
      />
    </Touchable>
  );
}

export function WeekStrip({ week, selectedDay, today, assignmentsByDay, onSelectDay }) {
  const days = Array.from({ length: 7 }, (_, index) => addDays(week.firstDay, index));
  return (
    <XStack
      role="radiogroup"
      aria-label="Day"
      paddingHorizontal="$1.5"
      paddingVertical="$2"
      borderBottomWidth={1}
      borderColor="$divider"
    >
      {days.map((day) => (
        <DayButton
          key={day}
          day={day}
          assignmentCount={assignmentsByDay.get(day)?.length ?? 0}
          isToday={day === today}
          isSelected={day === selectedDay}
          onPress={() => onSelectDay(day)}
        />
      ))}
    </XStack>
  );
}
