import { countDaysBetween } from 'arcbook-functions/domain/days.js';
import { getPercentDifference } from 'arcbook-functions/domain/shooting.js';
import { memo } from 'react';
import { XStack, YStack } from 'tamagui';
import { Note } from '../../../components/Note.js';
import { formatCount } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';
import { MetricTile } from './MetricTile.js';

const METRICS = Object.keys(METRIC_LABELS);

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
