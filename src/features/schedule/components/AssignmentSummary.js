import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { InlineError } from '../../../components/InlineError.js';
import { Note } from '../../../components/Note.js';
import { AssignmentChip } from '../../../components/StatusChips.js';
import { Body, CardTitle } from '../../../components/Text.js';
import { joinDetails } from '../../../lib/formatText.js';
import { describeDrill, describeVolume } from '../../library/descriptions.js';

/** The assignment's status and its own copy of the drills. */
export function AssignmentSummary({ assignment }) {
  const { drills, workoutVersion, seriesId, seriesIndex, seriesLength, cancelReason } = assignment;
  const origin = joinDetails(
    workoutVersion ? `Workout version ${workoutVersion}` : 'Single drill',
    seriesId && `Repeat ${seriesIndex + 1} of ${seriesLength}`,
  );

  return (
    <Card isHighlighted gap="$3">
      <XStack alignItems="flex-start" gap="$3">
        <YStack flex={1}>
          <CardTitle isProportional>{describeVolume(drills)}</CardTitle>
          <Note>{origin}</Note>
        </YStack>
        <AssignmentChip assignment={assignment} />
      </XStack>
      <InlineError message={cancelReason && `This couldn’t be assigned. ${cancelReason}`} />
      {drills.map((drill, index) => (
        <YStack key={index} gap="$0.5" paddingTop="$3" borderTopWidth={1} borderColor="$divider">
          <Body isProportional weight="semibold">{`${index + 1}. ${drill.name}`}</Body>
          <Note>{describeDrill(drill)}</Note>
        </YStack>
      ))}
    </Card>
  );
}
