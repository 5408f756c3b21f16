import { useNavigation } from '@react-navigation/native';
import { getDayRange } from 'arcbook-functions/domain/days.js';
import { getAssignmentRows } from 'arcbook-functions/domain/playerStats.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../../../components/Icon.js';
import { Note } from '../../../components/Note.js';
import { Body } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatTime } from '../../../lib/formatDates.js';
import { colors } from '../../../theme/tokens.js';
import { useLibrary } from '../../library/services.js';

/** A link to the Result of each assignment that the player shot on `day`. */
export function DayResults({ day, sessions, playerId }) {
  const navigation = useNavigation();
  const { getItemName } = useLibrary();

  return getAssignmentRows(sessions, getDayRange(day, day)).map(
    ({ assignmentId, sourceId, startedAt }) => (
      <Touchable
        key={assignmentId}
        label={`Result of ${getItemName(sourceId)}, ${formatTime(startedAt)}`}
        onPress={() => navigation.navigate('Result', { assignmentId, playerId })}
        flexDirection="row"
        alignItems="center"
        gap="$2"
        paddingVertical="$2"
        paddingLeft="$3"
        paddingRight="$2"
        backgroundColor="$cardFill"
        borderRadius="$control"
      >
        <Body isProportional flex={1}>
          {getItemName(sourceId)}
        </Body>
        <Note>{formatTime(startedAt)}</Note>
        <Icon icon={ChevronRight} color={colors.textSecondary} size={18} />
      </Touchable>
    ),
  );
}
