import { isSmallSample } from 'arcbook-functions/domain/shooting.js';
import { memo, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../theme/tokens.js';
import { CHART_BOUNDS } from './chartLayout.js';

/** A circle of radius 2.5 around the current position. */
const DOT_PATH = 'm-2.5,0a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0';

export const AVERAGE_LINE_STYLE = {
  stroke: colors.text,
  strokeOpacity: 0.7,
  strokeDasharray: '4 4',
};

export function getBarPath({ x, barTop }) {
  return `M${x},${CHART_BOUNDS.barsBottom}V${barTop}`;
}

const AreaGradient = memo(function AreaGradient({ id }) {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={colors.cyan} stopOpacity={0.22} />
        <Stop offset={1} stopColor={colors.cyan} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
});

/** One path for all `points`, since each SVG element is a native view. */
function Dots({ points, fill }) {
  if (points.length === 0) return null;
  const path = points.map(({ x, y }) => `M${x},${y}${DOT_PATH}`).join('');
  return <Path d={path} fill={fill} stroke={colors.cyan} />;
}

/** The attempt bars, the average and the percentage line. A hollow dot is a day with few shots. */
export const ChartSeries = memo(function ChartSeries({ layout }) {
  const { width, points, linePath, areaPath, barWidth, hasDots, averageY } = layout;
  const gradientId = useId();
  const dottedPoints = hasDots ? points : [];

  return (
    <G>
      <AreaGradient id={gradientId} />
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
      <Dots points={dottedPoints.filter((point) => !isSmallSample(point))} fill={colors.cyan} />
      <Dots points={dottedPoints.filter(isSmallSample)} fill={colors.navy} />
    </G>
  );
});
