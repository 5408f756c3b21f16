import { formatPercent, isSmallSample } from 'arcbook-functions/domain/shooting.js';

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatTally({ made, attempted }) {
  return `${made}/${attempted}`;
}

/** Marks a small sample with the asterisk that FewShotsNote explains. */
export function formatMarkedPercent(tally) {
  return formatPercent(tally.made, tally.attempted) + (isSmallSample(tally) ? '*' : '');
}

/** Returns a tally as a screen reader should say it. */
export function describeTally(tally) {
  const { made, attempted } = tally;
  if (attempted === 0) return 'no shots';
  const description = `${formatPercent(made, attempted)} percent, ${made} of ${attempted}`;
  return isSmallSample(tally) ? `${description}, few shots` : description;
}
