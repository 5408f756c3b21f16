import { formatEventHeadline, formatEventScore } from '../../functions/domain/feedEvents.js';

test.each([
  ['completed', 'Maya completed Morning'],
  ['missed', 'Maya missed Morning'],
  ['roster_add', 'Maya joined roster'],
  ['roster_remove', 'Maya left roster'],
  ['assistant_added', 'Luis added as assistant'],
  ['assignment_created', 'Luis assigned Morning'],
])('the headline of %s is "%s"', (type, expected) => {
  expect(
    formatEventHeadline({ type, playerName: 'Maya', coachName: 'Luis', assignmentName: 'Morning' }),
  ).toBe(expected);
});

test.each([
  [14, 20, '14/20 · 70.0%'],
  [2, 2, '2/2 · 100.0% · few shots'],
  [0, 0, 'No shots taken'],
])('the score of %i/%i is "%s"', (made, attempted, expected) => {
  expect(formatEventScore({ made, attempted })).toBe(expected);
});
