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
    <G {...LABEL_STYLE}>
      <Path
        d={valueTicks.map(({ y }) => `M${CHART_BOUNDS.left},${y}H${width}`).join('')}
        stroke={colors.divider}
      />
      {valueTicks.map(({ label, y }, index) => (
        <Text key={index} x={CHART_BOUNDS.left - 5} y={y + 4} textAnchor="end">
          {label}
        </Text>
      ))}
      <Text x={CHART_BOUNDS.left} y={CHART_BOUNDS.barsTop - 7}>
        Attempts
      </Text>
      <Path
        d={dateTicks.map(({ x }) => `M${x},${CHART_BOUNDS.barsBottom}v4`).join('')}
        stroke={colors.fieldBorder}
      />
      {dateTicks.map(({ day, x }, index) => (
        <Text key={index} x={x} y={CHART_BOUNDS.height - 5} textAnchor="middle">
          {formatDayAs(day, spansYears ? '%b ’%y' : '%b %-d')}
        </Text>
      ))}
    </G>
  );
});
