import { formatPercent } from 'arcbook-functions/domain/shooting.js';
import { describeTally, formatMarkedPercent, formatTally } from '../../../lib/formatText.js';
import { METRIC_LABELS } from '../../../lib/labels.js';

function createPercentColumn(key) {
  return {
    key,
    heading: METRIC_LABELS[key],
    name: METRIC_LABELS[key],
    flex: 11,
    getCell: (tally) => ({ value: formatMarkedPercent(tally), detail: formatTally(tally) }),
    describe: describeTally,
  };
}

/** Five digits do not fit the column on a small phone, so they move to the smaller line. */
function getAttemptsCell({ attempted }) {
  if (attempted < 10_000) return { value: String(attempted) };
  return { value: `${Math.round(attempted / 1000)}k`, detail: String(attempted) };
}

/** The numeric columns of Team Stats. `key` names a tally of getPlayerRow; `name` is spoken. */
export const STATS_COLUMNS = [
  ...['fg', 'two', 'three'].map(createPercentColumn),
  {
    key: 'shots',
    heading: 'Att',
    name: 'attempts',
    flex: 9,
    getCell: getAttemptsCell,
    describe: ({ attempted }) => String(attempted),
  },
  {
    key: 'completion',
    heading: 'Done%',
    name: 'completion rate',
    flex: 10,
    getCell: (tally) => ({
      value: formatPercent(tally.made, tally.attempted),
      detail: formatTally(tally),
    }),
    describe: ({ made, attempted }) =>
      attempted === 0
        ? 'nothing due'
        : `${formatPercent(made, attempted)} percent, ${made} of ${attempted}`,
  },
];
