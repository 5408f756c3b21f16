import { isSmallSample } from 'arcbook-functions/domain/shooting.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { XStack, YStack } from 'tamagui';
import { IconButton } from '../../../components/IconButton.js';
import { Body } from '../../../components/Text.js';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement.js';
import { formatDayWithWeekday } from '../../../lib/formatDates.js';
import { formatTally, joinDetails } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';

/** The selected day's figures. Its arrows reach every point without a gesture. */
export function DayReadout({ points, selectedIndex, metric, onSelectDay }) {
  const point = points[selectedIndex];
  const previousPoint = points[selectedIndex - 1];
  const nextPoint = points[selectedIndex + 1];
  const figures = joinDetails(
    `${point.percent.toFixed(1)} ${METRIC_LABELS[metric]}`,
    formatTally(point),
    isSmallSample(point) && 'few shots',
  );
  const dayText = formatDayWithWeekday(point.day);
  useChangeAnnouncement(`${dayText}, ${figures}`);

  return (
    <XStack alignItems="center" marginHorizontal={-10}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        isDisabled={!previousPoint}
        onPress={() => onSelectDay(previousPoint.day)}
      />
      <YStack role="status" flex={1}>
        <Body isProportional weight="semibold" textAlign="center">
          {dayText}
        </Body>
        <Body
          isProportional
          tone="accent"
          fontSize={isSmallSample(point) ? 13 : 14}
          textAlign="center"
        >
          {figures}
        </Body>
      </YStack>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        isDisabled={!nextPoint}
        onPress={() => onSelectDay(nextPoint.day)}
      />
    </XStack>
  );
}
