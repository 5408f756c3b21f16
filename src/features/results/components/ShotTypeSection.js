import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { FewShotsNote } from '../../../components/FewShotsNote.js';
import { Meter } from '../../../components/Meter.js';
import { Section } from '../../../components/Section.js';
import { Body, CardTitle, Detail } from '../../../components/Text.js';
import { formatMarkedPercent, formatTally } from '../../../lib/formatText.js';
import { SHOT_TYPE_LABELS } from '../../../lib/labels.js';

export function ShotTypeSection({ shotTypes }) {
  return (
    <Section title="By shot type">
      <Card gap="$4">
        {Object.entries(shotTypes).map(([shotType, tally]) => (
          <YStack key={shotType} gap="$1.5">
            <XStack alignItems="baseline" gap="$2">
              <Body flex={1} weight="semibold">
                {SHOT_TYPE_LABELS[shotType]}
              </Body>
              <Detail tone="secondary">{formatTally(tally)}</Detail>
              <CardTitle tone="accent">{formatMarkedPercent(tally)}</CardTitle>
            </XStack>
            <Meter value={tally.made} max={tally.attempted} />
          </YStack>
        ))}
        <FewShotsNote tallies={Object.values(shotTypes)} />
      </Card>
    </Section>
  );
}
