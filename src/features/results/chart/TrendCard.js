import { getPercent } from 'arcbook-functions/domain/shooting.js';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, useMemo, useState } from 'react';
import { Path, Svg } from 'react-native-svg';
import { XStack, YStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Note } from '../../../components/Note.js';
import { SectionHeading } from '../../../components/Text.js';
import { formatDay, formatDayRange } from '../../../lib/formatDates.js';
import { describeTally, formatCount } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';
import { getChartPoints } from './chartLayout.js';
import { AVERAGE_LINE_STYLE } from './ChartSeries.js';
import { DayReadout } from './DayReadout.js';
import { DayResults } from './DayResults.js';
import { TrendChart } from './TrendChart.js';

const SHOT_NAMES = { fg: 'field goals', two: 'twos', three: 'threes', ft: 'free throws' };

function describeChart(title, points, average) {
  const pointsByPercent = [...points].sort((a, b) => a.percent - b.percent);
  const describePoint = (point) => `${point.percent.toFixed(1)} on ${formatDay(point.day)}`;
  return [
    `${title}, ${formatCount(points.length, 'day')} with shots.`,
    `Average ${describeTally(average)}.`,
    `Highest ${describePoint(pointsByPercent.at(-1))}.`,
    `Lowest ${describePoint(pointsByPercent[0])}.`,
    `Latest ${describePoint(points.at(-1))}.`,
  ].join(' ');
}

function AverageLegend({ averagePercent }) {
  return (
    <XStack alignItems="center" gap="$1.5">
      <Svg aria-hidden width={20} height={2}>
        <Path d="M0,1H20" {...AVERAGE_LINE_STYLE} />
      </Svg>
      <Note>{`Average ${averagePercent.toFixed(1)}`}</Note>
    </XStack>
  );
}

/** The chart of `metric` by day, with the selected day's figures and results beneath it. */
export const TrendCard = memo(function TrendCard({ report, metric, playerId }) {
  const { range } = report;
  const points = useMemo(() => getChartPoints(report.days, metric), [report.days, metric]);
  const [requestedDay, setRequestedDay] = useState(null);

  if (points.length === 0) {
    const message = range.firstDay
      ? `None were taken ${formatDayRange(range)}. Try a longer time frame.`
      : 'Results show here as soon as a drill is done.';
    return (
      <Card paddingVertical={0}>
        <EmptyState
          icon={ChartLine}
          title={`No ${SHOT_NAMES[metric]} to chart`}
          message={message}
        />
      </Card>
    );
  }

  const title = `${METRIC_LABELS[metric]} by day`;
  const average = report.line[metric];
  const averagePercent = getPercent(average.made, average.attempted);
  const requestedIndex = points.findIndex((point) => point.day === requestedDay);
  const selectedIndex = requestedIndex === -1 ? points.length - 1 : requestedIndex;
  const chartedDays = range.firstDay
    ? range
    : { firstDay: points[0].day, lastDay: points.at(-1).day };

  return (
    <Card paddingHorizontal="$3" paddingBottom="$3">
      <YStack paddingHorizontal="$1">
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$2">
          <SectionHeading>{title}</SectionHeading>
          <AverageLegend averagePercent={averagePercent} />
        </XStack>
        <Note>{formatDayRange(chartedDays)}</Note>
      </YStack>
      <TrendChart
        points={points}
        range={range}
        averagePercent={averagePercent}
        selectedIndex={selectedIndex}
        onSelectDay={setRequestedDay}
        description={describeChart(title, points, average)}
      />
      <DayReadout
        points={points}
        selectedIndex={selectedIndex}
        metric={metric}
        onSelectDay={setRequestedDay}
      />
      <DayResults day={points[selectedIndex].day} sessions={report.sessions} playerId={playerId} />
    </Card>
  );
});
