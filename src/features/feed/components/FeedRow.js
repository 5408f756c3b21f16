import { useNavigation } from '@react-navigation/native';
import { formatEventHeadline, formatEventScore } from 'arcbook-functions/domain/feedEvents.js';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Note } from '../../../components/Note.js';
import { Body } from '../../../components/Text.js';
import { useSession } from '../../../hooks/useSession.js';
import { formatDateTime } from '../../../lib/formatDates.js';
import { formatCount, joinDetails } from '../../../lib/formatText.js';
import { colors, glows } from '../../../theme/tokens.js';
import { isUnread, markEventsRead } from '../services.js';

const getResultRoute = ({ assignmentId, playerId }) => ['Result', { assignmentId, playerId }];
const getPlayerRoute = ({ playerId }) => ['PlayerDetail', { playerId }];

const EVENT_TYPES = {
  completed: {
    icon: CircleCheck,
    color: colors.success,
    getRoute: getResultRoute,
    getDetail: formatEventScore,
  },
  missed: {
    icon: ClockAlert,
    color: colors.danger,
    getRoute: getResultRoute,
    getDetail: () => 'Missed due date',
  },
  roster_add: { icon: UserPlus, color: colors.cyan, getRoute: getPlayerRoute },
  roster_remove: { icon: UserMinus, color: colors.textSecondary, getRoute: getPlayerRoute },
  assistant_added: {
    icon: ShieldPlus,
    color: colors.textOnBlueFill,
    getRoute: () => ['TeamSettings'],
  },
  assignment_created: {
    icon: CalendarPlus,
    color: colors.textOnBlueFill,
    getRoute: ({ assignmentId }) => ['AssignmentDetail', { assignmentId }],
    getDetail: ({ playerCount, seriesLength }) =>
      joinDetails(formatCount(playerCount, 'player'), seriesLength > 1 && `${seriesLength} times`),
  },
};

export const FeedRow = memo(function FeedRow({ event }) {
  const navigation = useNavigation();
  const { account, sync } = useSession();
  const { icon, color, getRoute, getDetail } = EVENT_TYPES[event.type];
  const isEventUnread = isUnread(event, account.id);
  const headline = formatEventHeadline(event);
  const detail = getDetail?.(event);
  const time = formatDateTime(event.createdAt);

  function openEvent() {
    navigation.navigate(...getRoute(event));
    if (!isEventUnread) return;
    markEventsRead(sync, event.teamId, [event]).catch((error) => {
      console.warn(`Marking a feed event read failed: eventId=${event.id}`, error);
    });
  }

  return (
    <Card
      label={[headline, detail, time, isEventUnread && 'unread'].filter(Boolean).join(', ')}
      onPress={openEvent}
      flexDirection="row"
      alignItems="center"
      gap="$3"
      paddingVertical="$3"
      paddingHorizontal={14}
    >
      <Icon icon={icon} color={color} size={22} />
      <YStack flex={1} gap="$0.5">
        <Body isProportional weight={isEventUnread ? 'semibold' : 'regular'}>
          {headline}
        </Body>
        {detail ? (
          <Body tone={event.type === 'completed' ? 'accent' : 'secondary'}>{detail}</Body>
        ) : null}
        <Note>{time}</Note>
      </YStack>
      <YStack
        width={8}
        height={8}
        opacity={isEventUnread ? 1 : 0}
        backgroundColor="$cyan"
        borderRadius="$round"
        boxShadow={glows.strong}
      />
    </Card>
  );
});
