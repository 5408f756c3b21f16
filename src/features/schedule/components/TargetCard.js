import { useNavigation } from '@react-navigation/native';
import { getDrillResults } from 'arcbook-functions/domain/drillResults.js';
import { NO_PERCENT, sumShots } from 'arcbook-functions/domain/shooting.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Note } from '../../../components/Note.js';
import { PercentFigure } from '../../../components/PercentFigure.js';
import { TargetChip } from '../../../components/StatusChips.js';
import { CardTitle, Detail } from '../../../components/Text.js';
import { formatTally } from '../../../lib/formatText.js';
import { colors } from '../../../theme/tokens.js';

/** One player's status and made/attempted per drill. It opens their Result. */
export const TargetCard = memo(function TargetCard({ assignment, target }) {
  const navigation = useNavigation();
  const hasResults = target.sets.length > 0;
  const drillResults = hasResults ? getDrillResults(assignment.drills, target.sets) : [];

  return (
    <Card
      gap="$1.5"
      paddingVertical="$3"
      onPress={() =>
        navigation.navigate('Result', { assignmentId: assignment.id, playerId: target.playerId })
      }
    >
      <XStack alignItems="center" gap="$2" paddingBottom={hasResults ? '$1' : 0}>
        <YStack flex={1} gap="$1">
          <CardTitle isProportional>{target.playerName}</CardTitle>
          <XStack>
            <TargetChip assignment={assignment} target={target} />
          </XStack>
        </YStack>
        {hasResults ? <PercentFigure tally={sumShots(target.sets)} /> : null}
        <YStack aria-hidden marginRight={-6}>
          <ChevronRight color={colors.textSecondary} size={18} />
        </YStack>
      </XStack>
      {drillResults.map((drillResult, index) => (
        <XStack key={index} gap="$3">
          <Note flex={1}>{drillResult.drill.name}</Note>
          <Detail>{drillResult.sets.length > 0 ? formatTally(drillResult) : NO_PERCENT}</Detail>
        </XStack>
      ))}
    </Card>
  );
});
