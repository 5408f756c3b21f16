import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Meter } from '../../../components/Meter.js';
import { Note } from '../../../components/Note.js';
import { PercentFigure } from '../../../components/PercentFigure.js';
import { CardTitle } from '../../../components/Text.js';
import { formatDateTime } from '../../../lib/formatDates.js';
import { formatCount, formatTally, joinDetails } from '../../../lib/formatText.js';
import { describeShot } from '../../library/descriptions.js';

export function DrillResultCard({ drillResult }) {
  const { drill, sets, attempted } = drillResult;
  const targetText = formatCount(drill.targetAttempts, 'shot');

  return (
    <Card>
      <XStack gap="$3">
        <YStack flex={1}>
          <CardTitle isProportional>{drill.name}</CardTitle>
          <Note>{describeShot(drill)}</Note>
        </YStack>
        {sets.length > 0 ? <PercentFigure tally={drillResult} /> : null}
      </XStack>
      <Meter value={attempted} max={drill.targetAttempts} color="$blue" />
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$3" rowGap="$1">
        <Note tone="default">
          {sets.length > 0
            ? `${attempted} of ${targetText}`
            : joinDetails('Not started', targetText)}
        </Note>
        <YStack gap="$1">
          {sets.map((set) => (
            <Note key={set.recordedAt}>
              {joinDetails(sets.length > 1 && formatTally(set), formatDateTime(set.recordedAt))}
            </Note>
          ))}
        </YStack>
      </XStack>
    </Card>
  );
}
