import { countDaysBetween } from 'arcbook-functions/domain/days.js';
import {
  formatPercent,
  getPercentDifference,
  isSmallSample,
} from 'arcbook-functions/domain/shooting.js';
import { memo } from 'react';
import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Note } from '../../../components/Note.js';
import { Body, Detail } from '../../../components/Text.js';
import { describeTally, formatCount, formatTally, joinDetails } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';

const METRICS = Object.keys(METRIC_LABELS);

function describeChange(difference) {
  const points = Math.abs(difference).toFixed(1);
  if (difference > 0)
    return { text: `↑ ${points}`, tone: 'success', spokenText: `up ${points} points` };
  if (difference < 0)
    return { text: `↓ ${points}`, tone: 'danger', spokenText: `down ${points} points` };
  return { text: '± 0.0', tone: 'secondary', spokenText: 'no change' };
}

function MetricTile({ label, tally, difference, isSelected, onPress }) {
  const change = difference === null ? null : describeChange(difference);
  const tone = isSelected ? 'accent' : 'default';

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={[label, describeTally(tally), change?.spokenText].filter(Boolean).join(', ')}
      isHighlighted={isSelected}
      onPress={onPress}
      flexBasis="40%"
      flexGrow={1}
      gap="$0.5"
      paddingVertical="$3"
      paddingHorizontal={14}
      backgroundColor={isSelected ? '$cyanFill' : '$cardFill'}
    >
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$2">
        <Detail weight="bold" tone={isSelected ? 'accent' : 'secondary'} letterSpacing={0.6}>
          {label}
        </Detail>
        {change ? (
          <Detail weight="semibold" tone={change.tone}>
            {change.text}
          </Detail>
        ) : null}
      </XStack>
      <Body weight="bold" tone={tone} fontSize={28} lineHeight={32} letterSpacing={-0.8}>
        {formatPercent(tally.made, tally.attempted)}
      </Body>
      <Detail tone="secondary">
        {joinDetails(formatTally(tally), isSmallSample(tally) && 'few shots')}
      </Detail>
    </Card>
  );
}

/** The four percentages; the selected `metric` is the one charted. `previousLine` may be null. */
export const HeadlineFigures = memo(function HeadlineFigures({
  line,
  previousLine,
  range,
  metric,
  onSelect,
}) {
  const differences = METRICS.map(
    (key) => previousLine && getPercentDifference(line[key], previousLine[key]),
  );

  return (
    <YStack gap="$2">
      <XStack role="radiogroup" aria-label="Figure to chart" flexWrap="wrap" gap="$2">
        {METRICS.map((key, index) => (
          <MetricTile
            key={key}
            label={METRIC_LABELS[key]}
            tally={line[key]}
            difference={differences[index]}
            isSelected={key === metric}
            onPress={() => onSelect(key)}
          />
        ))}
      </XStack>
      {differences.some((difference) => difference !== null) ? (
        <Note>
          Arrows compare with the{' '}
          {formatCount(countDaysBetween(range.firstDay, range.lastDay) + 1, 'day')} before.
        </Note>
      ) : null}
    </YStack>
  );
});
