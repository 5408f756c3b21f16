import { useMemo, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { colors, sizes } from '../../../theme/tokens.js';
import { ChartAxes } from './ChartAxes.js';
import { findNearestPoint, CHART_BOUNDS, getChartLayout } from './chartLayout.js';
import { ChartSeries, getBarPath } from './ChartSeries.js';

const DRAG_THRESHOLD = 6;
/** The screen's and the card's padding and borders, on both sides. */
const HORIZONTAL_INSET = 58;

/** Lets the first paint include the chart. `onLayout` then supplies the measured width. */
function estimateWidth() {
  return Math.min(Dimensions.get('window').width, sizes.phoneWidth) - HORIZONTAL_INSET;
}

/** Calls `onPoint(event)` on tap, hover and sideways drag; a vertical drag still scrolls. */
function createPointingGesture(onPoint) {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(onPoint);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onEnd(onPoint);
  const hold = Gesture.LongPress().runOnJS(true).minDuration(150).onStart(onPoint);
  const hover = Gesture.Hover().runOnJS(true).onBegin(onPoint).onUpdate(onPoint);
  return Gesture.Simultaneous(drag, tap, hold, hover);
}

function SelectionMarker({ point, barWidth }) {
  return (
    <G>
      <Path
        d={`M${point.x},${CHART_BOUNDS.plotTop}V${CHART_BOUNDS.barsBottom}`}
        stroke={colors.cyanBorder}
      />
      <Path d={getBarPath(point)} stroke={colors.textOnBlueFill} strokeWidth={barWidth} />
      <Circle
        cx={point.x}
        cy={point.y}
        r={5}
        fill={colors.cyan}
        stroke={colors.text}
        strokeWidth={2}
      />
    </G>
  );
}

/** Draws one or more `points`. `description` is the text alternative. */
export function TrendChart({
  points,
  range,
  averagePercent,
  selectedIndex,
  onSelectDay,
  description,
}) {
  const [width, setWidth] = useState(estimateWidth);
  const layout = useMemo(
    () => getChartLayout({ points, range, averagePercent, width }),
    [points, range, averagePercent, width],
  );
  const gesture = useMemo(
    () => createPointingGesture(({ x }) => onSelectDay(findNearestPoint(layout.points, x).day)),
    [layout, onSelectDay],
  );

  function handleLayout({ nativeEvent }) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height: CHART_BOUNDS.height }}
        onLayout={handleLayout}
      >
        <Svg width={width} height={CHART_BOUNDS.height}>
          <ChartAxes layout={layout} />
          <ChartSeries layout={layout} />
          <SelectionMarker point={layout.points[selectedIndex]} barWidth={layout.barWidth} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
