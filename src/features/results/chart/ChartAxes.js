import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { formatDayAs } from '../../../lib/formatDates.js';
import { fontFamilies } from '../../../theme/fonts.js';
import { colors } from '../../../theme/tokens.js';
import { FRAME } from './chartLayout.js';

const LABEL_STYLE = { fill: colors.textSecondary, fontFamily: fontFamilies.regular, fontSize: 11 };

export const ChartAxes = memo(function ChartAxes({ layout }) {
  const { width, percentTicks, dateTicks, spansYears, maxAttempts } = layout;
  const valueTicks = [
    ...percentTicks.map(({ percent, y }) => ({ label: `${percent}%`, y })),
    { label: String(maxAttempts), y: FRAME.barsTop },
    { label: '0', y: FRAME.barsBottom },
  ];

  return (
    <G>
      <Path
        d={valueTicks.map(({ y }) => `M${FRAME.left},${y}H${width}`).join('')}
        stroke={colors.divider}
      />
      {valueTicks.map(({ label, y }) => (
        <Text key={label} x={FRAME.left - 5} y={y + 4} textAnchor="end" {...LABEL_STYLE}>
          {label}
        </Text>
      ))}
      {dateTicks.map(({ day, x }) => (
        <G key={day}>
          <Path d={`M${x},${FRAME.barsBottom}v4`} stroke={colors.fieldBorder} />
          <Text x={x} y={FRAME.height - 5} textAnchor="middle" {...LABEL_STYLE}>
            {formatDayAs(day, spansYears ? 'MMM ’yy' : 'MMM d')}
          </Text>
        </G>
      ))}
    </G>
  );
});
