import { DAY_MS, getDay } from 'arcbook-functions/domain/days.js';
import { getPercent } from 'arcbook-functions/domain/shooting.js';
import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';

/** Pixel positions: the percentage plot, the attempt bars beneath it, then the date labels. */
export const CHART_BOUNDS = {
  left: 36,
  plotTop: 10,
  plotBottom: 150,
  barsTop: 184,
  barsBottom: 214,
  height: 236,
};

const PERCENT_PADDING = 2;
const MIN_PERCENT_SPAN = 20;
const MIN_DATE_LABEL_SPACING = 56;
const DATE_LABEL_HALF_WIDTH = 19;
const MAX_BAR_WIDTH = 18;
const MIN_DOT_SPACING = 5;

/** Returns [{day, made, attempted, percent}] for the days on which `metric` has attempts. */
export function getChartPoints(days, metric) {
  return days
    .map((dailyLine) => ({ day: dailyLine.day, ...dailyLine[metric] }))
    .filter(({ attempted }) => attempted > 0)
    .map((point) => ({ ...point, percent: getPercent(point.made, point.attempted) }));
}

/** Fits the points, but spans enough that a difference of a point or two looks small. */
function createPercentScale(points) {
  const percents = points.map((point) => point.percent);
  const lowest = Math.min(...percents);
  const highest = Math.max(...percents);
  const padding = Math.max(PERCENT_PADDING, (MIN_PERCENT_SPAN - (highest - lowest)) / 2);
  const domain = [Math.max(0, lowest - padding), Math.min(100, highest + padding)];
  return scaleLinear(domain, [CHART_BOUNDS.plotBottom, CHART_BOUNDS.plotTop]).nice(4);
}

/** Keeps whole days, far enough apart that their labels neither overlap nor leave the chart. */
function getDateTicks(dateScale, width) {
  const tickCount = Math.floor((width - CHART_BOUNDS.left) / MIN_DATE_LABEL_SPACING);
  const candidates = dateScale
    .ticks(tickCount)
    .filter((date) => date.getTime() % DAY_MS === 0)
    .map((date) => ({ day: getDay(date.getTime(), 'utc'), x: dateScale(date) }))
    .filter(({ x }) => x + DATE_LABEL_HALF_WIDTH <= width);
  if (candidates.length < 2) return candidates;
  const stride = Math.ceil(MIN_DATE_LABEL_SPACING / (candidates[1].x - candidates[0].x));
  return candidates.filter((_, index) => index % stride === 0);
}

/**
 * Positions one or more `points` on a chart `width` pixels wide. The date axis spans `range`, or
 * the points themselves for the season. Days are placed as UTC dates, so all are equally wide.
 */
export function getChartLayout({ points, range, averagePercent, width }) {
  const start = Date.parse(range.firstDay ?? points[0].day) - DAY_MS / 2;
  const end = Date.parse(range.lastDay ?? points.at(-1).day) + DAY_MS / 2;
  const dateScale = scaleUtc([start, end], [CHART_BOUNDS.left + 4, width - 6]);
  const percentScale = createPercentScale(points);
  const maxAttempts = Math.max(...points.map((point) => point.attempted));
  const attemptScale = scaleLinear(
    [0, maxAttempts],
    [CHART_BOUNDS.barsBottom - 1, CHART_BOUNDS.barsTop],
  );

  const positionedPoints = points.map((point) => ({
    ...point,
    x: dateScale(Date.parse(point.day)),
    y: percentScale(point.percent),
    barTop: attemptScale(point.attempted),
  }));
  const coordinates = positionedPoints.map(({ x, y }) => [x, y]);
  const dayWidth = dateScale(start + DAY_MS) - dateScale(start);

  return {
    width,
    points: positionedPoints,
    linePath: line()(coordinates),
    areaPath: area().y0(CHART_BOUNDS.plotBottom)(coordinates),
    barWidth: Math.min(MAX_BAR_WIDTH, Math.max(1, dayWidth * 0.6)),
    hasDots: (width - CHART_BOUNDS.left) / points.length >= MIN_DOT_SPACING,
    averageY: percentScale(averagePercent),
    percentTicks: percentScale.ticks(4).map((percent) => ({ percent, y: percentScale(percent) })),
    dateTicks: getDateTicks(dateScale, width),
    spansYears: end - start > 366 * DAY_MS,
    maxAttempts,
  };
}

export function findNearestPoint(points, x) {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
