import { XStack } from 'tamagui';
import { Detail } from './Text.js';

const TONES = {
  upcoming: { color: '$textOnCyanFill', backgroundColor: '$cyanFill' },
  progress: { color: '$textOnBlueFill', backgroundColor: '$blueFill' },
  completed: { color: '$ink', backgroundColor: '$success' },
  missed: { color: '$danger', backgroundColor: '$dangerFill' },
  neutral: { color: '$textSecondary', backgroundColor: '$graphite' },
};

/** A status label. `tone` is a key of TONES. In a column, pass `alignSelf="flex-start"`. */
export function Chip({ label, tone = 'neutral', ...styleProps }) {
  const { color, backgroundColor } = TONES[tone];

  return (
    <XStack
      paddingHorizontal={10}
      paddingVertical="$1"
      backgroundColor={backgroundColor}
      borderRadius="$control"
      {...styleProps}
    >
      <Detail weight="semibold" color={color} flexShrink={1}>
        {label}
      </Detail>
    </XStack>
  );
}
