import { isThreePointZone } from 'arcbook-functions/domain/enums.js';
import { shootingLine, sumShots } from 'arcbook-functions/domain/shooting.js';
import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Note } from '../../../components/Note.js';
import { TargetChip } from '../../../components/StatusChips.js';
import { Body, CardTitle, Detail } from '../../../components/Text.js';
import { formatDateTime } from '../../../lib/formatDates.js';
import { formatMarkedPercent, formatTally } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';

export function ResultSummary({ assignment, target }) {
  const total = sumShots(target.sets);
  const line = shootingLine(
    target.sets.map((set) => ({ ...set, isThree: isThreePointZone(set.zone) })),
  );

  return (
    <Card isHighlighted gap="$3">
      <XStack flexWrap="wrap" alignItems="flex-start" justifyContent="space-between" gap="$2">
        <YStack>
          <Note weight="semibold">All shots %</Note>
          <Body weight="bold" tone="accent" fontSize={36} lineHeight={42} letterSpacing={-1}>
            {formatMarkedPercent(total)}
          </Body>
          <Body>{formatTally(total)}</Body>
        </YStack>
        <TargetChip assignment={assignment} target={target} />
      </XStack>
      <XStack
        justifyContent="space-between"
        flexWrap="wrap"
        gap="$2"
        paddingVertical="$3"
        borderTopWidth={1}
        borderBottomWidth={1}
        borderColor="$divider"
      >
        {Object.entries(METRIC_LABELS).map(([metric, label]) => (
          <YStack key={metric}>
            <Note weight="semibold">{label}</Note>
            <CardTitle>{formatMarkedPercent(line[metric])}</CardTitle>
            <Detail tone="secondary">{formatTally(line[metric])}</Detail>
          </YStack>
        ))}
      </XStack>
      <YStack gap="$0.5">
        {target.finishedAt === null ? null : (
          <Body isProportional>Finished {formatDateTime(target.finishedAt)}</Body>
        )}
        <Note>Due {formatDateTime(assignment.dueAt)}</Note>
      </YStack>
    </Card>
  );
}
