import { addDays } from 'arcbook-functions/domain/days.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { XStack } from 'tamagui';
import { IconButton } from '../../../components/IconButton.js';
import { CardTitle } from '../../../components/Text.js';
import { TextLink } from '../../../components/TextLink.js';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement.js';
import { formatDayRange } from '../../../lib/formatDates.js';

export function WeekNavigation({ week, selectedDay, today, onSelectDay }) {
  const title = formatDayRange(week);
  useChangeAnnouncement(title);

  return (
    <XStack alignItems="center" paddingLeft="$4" paddingRight="$2">
      <CardTitle isProportional flex={1} role="status">
        {title}
      </CardTitle>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onSelectDay(addDays(selectedDay, -7))}
      />
      <TextLink label="Today" onPress={() => onSelectDay(today)} />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        onPress={() => onSelectDay(addDays(selectedDay, 7))}
      />
    </XStack>
  );
}
