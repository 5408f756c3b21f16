import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { formatDayAs } from '../../../lib/formatDates.js';
import { fontFamilies } from '../../../theme/fonts.js';
import { colors } from '../../../theme/tokens.js';
import { CHART_BOUNDS } from './chartLayout.js';

const LABEL_STYLE = { fill: colors.textSecondary, fontFamily: fontFamilies.regular, fontSize: 11 };

export const ChartAxes = memo(function ChartAxes({ layout }) {
  const { width, percentTicks, dateTicks, spansYears, maxAttempts } = layout;
  const valueTicks = [
    ...percentTicks.map(({ percent, y }) => ({ label: `${percent}%`, y })),
    { label: String(maxAttempts), y: CHART_BOUNDS.barsTop },
    { label: '0', y: CHART_BOUNDS.barsBottom },
  ];

  return (
    <G>
      <Path
        d={valueTicks.map(({ y }) => `M${CHART_BOUNDS.left},${y}H${width}`).join('')}
        stroke={colors.divider}
      />
      {valueTicks.map(({ label, y }) => (
        <Text key={label} x={CHART_BOUNDS.left - 5} y={y + 4} textAnchor="end" {...LABEL_STYLE}>
          {label}
        </Text>
      ))}
      <Text x={CHART_BOUNDS.left} y={CHART_BOUNDS.barsTop - 7} {...LABEL_STYLE}>
        Attempts
      </Text>
      {dateTicks.map(({ day, x }) => (
        <G key={day}>
          <Path d={`M${x},${CHART_BOUNDS.barsBottom}v4`} stroke={colors.fieldBorder} />
          <Text x={x} y={CHART_BOUNDS.height - 5} textAnchor="middle" {...LABEL_STYLE}>
            {formatDayAs(day, spansYears ? 'MMM ’yy' : 'MMM d')}
          </Text>
        </G>
      ))}
    </G>
  );
});
