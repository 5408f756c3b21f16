import { isSmallSample } from 'arcbook-functions/domain/shooting.js';
import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../theme/tokens.js';
import { CHART_BOUNDS } from './chartLayout.js';

export const AVERAGE_LINE_STYLE = {
  stroke: colors.text,
  strokeOpacity: 0.7,
  strokeDasharray: '4 4',
};

export function getBarPath({ x, barTop }) {
  return `M${x},${CHART_BOUNDS.barsBottom}V${barTop}`;
}

/** The attempt bars, the average and the percentage line. A hollow dot is a day with few shots. */
export const ChartSeries = memo(function ChartSeries({ layout }) {
  const { width, points, linePath, areaPath, barWidth, hasDots, averageY } = layout;
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.cyan} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.cyan} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={points.map(getBarPath).join('')} stroke={colors.blue} strokeWidth={barWidth} />
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path d={`M${CHART_BOUNDS.left},${averageY}H${width}`} {...AVERAGE_LINE_STYLE} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.cyan}
        strokeWidth={hasDots ? 2 : 1.25}
        strokeLinejoin="round"
      />
      {hasDots
        ? points.map((point) => (
            <Circle
              key={point.day}
              cx={point.x}
              cy={point.y}
              r={2.5}
              fill={isSmallSample(point) ? colors.navy : colors.cyan}
              stroke={colors.cyan}
            />
          ))
        : null}
    </G>
  );
});
