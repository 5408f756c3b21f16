import User from 'lucide-react-native/icons/user';
import { YStack } from 'tamagui';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { PercentFigure } from '../../../components/PercentFigure.js';
import { Body } from '../../../components/Text.js';
import { describeTally } from '../../../lib/formatText.js';
import { POSITION_LABELS } from '../../../lib/labels.js';
import { colors } from '../../../theme/tokens.js';

function JerseyBadge({ jersey }) {
  return (
    <YStack
      minWidth={40}
      minHeight={40}
      marginLeft={-4}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$blueFill"
      borderRadius="$round"
    >
      {jersey === null ? (
        <Icon icon={User} color={colors.textOnBlueFill} size={18} />
      ) : (
        <Body weight="bold" color="$textOnBlueFill">
          {String(jersey)}
        </Body>
      )}
    </YStack>
  );
}

/** `tally` is the player's field goals over 7 days; omit it to show none. */
export function RosterRow({ entry: { displayName, jersey, position }, tally, onPress }) {
  const spokenParts = [
    displayName,
    jersey !== null && `number ${jersey}`,
    POSITION_LABELS[position],
    tally && `7-day FG% ${describeTally(tally)}`,
  ];

  return (
    <ListRow
      label={spokenParts.filter(Boolean).join(', ')}
      title={displayName}
      subtitle={POSITION_LABELS[position]}
      left={<JerseyBadge jersey={jersey} />}
      right={tally ? <PercentFigure tally={tally} /> : null}
      onPress={onPress}
    />
  );
}
