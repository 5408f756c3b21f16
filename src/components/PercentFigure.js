import { YStack } from 'tamagui';
import { formatMarkedPercent, formatTally } from '../lib/formatText.js';
import { CardTitle, Detail } from './Text.js';

/** A tally's percentage above its made/attempted, aligned to the right. */
export function PercentFigure({ tally }) {
  return (
    <YStack alignItems="flex-end">
      <CardTitle tone={tally.attempted > 0 ? 'accent' : 'secondary'}>
        {formatMarkedPercent(tally)}
      </CardTitle>
      <Detail tone="secondary">{formatTally(tally)}</Detail>
    </YStack>
  );
}
