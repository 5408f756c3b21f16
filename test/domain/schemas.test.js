import {
  coachSchema,
  drillSchema,
  inviteSchema,
  playerLookupSchema,
  rosterEntrySchema,
  teamSchema,
  workoutSchema,
} from '../../functions/domain/schemas.js';

const FORMS = {
  coach: [coachSchema, {}],
  invite: [inviteSchema, {}],
  lookup: [playerLookupSchema, {}],
  team: [teamSchema, { name: 'Varsity', season: '2026–27' }],
  roster: [rosterEntrySchema, { jersey: '', position: null }],
  drill: [
    drillSchema,
    {
      name: 'Elbows',
      zone: 'midrange',
      shotType: 'catch',
      targetAttempts: '20',
      timeLimitMin: '',
      notes: '',
    },
  ],
  workout: [workoutSchema, { name: 'Morning', description: '', drillIds: ['a'] }],
};

function parseField(form, field, input) {
  const [schema, validValues] = FORMS[form];
  return schema.safeParse({ ...validValues, [field]: input });
}

test.each([
  ['coach', 'displayName', '  Zoë O’Neil-李 ', 'Zoë O’Neil-李'],
  ['coach', 'displayName', 'Zoe\u0308', 'Zo\u00EB'],
  ['invite', 'email', ' Luis.O+hoops@School.ORG ', 'luis.o+hoops@school.org'],
  ['invite', 'email', "o'neil@school.org", "o'neil@school.org"],
  ['lookup', 'playerCode', ' ab12-cd34 ', 'AB12CD34'],
  ['lookup', 'playerCode', 'ab12 – cd34\n', 'AB12CD34'],
  ['lookup', 'playerCode', 'ＡＢ１２ＣＤ３４', 'AB12CD34'],
  ['team', 'name', ' JV ', 'JV'],
  ['roster', 'jersey', '0', 0],
  ['roster', 'jersey', '07', 7],
  ['roster', 'jersey', ' ', null],
  ['drill', 'name', '🏀'.repeat(60), '🏀'.repeat(60)],
  ['drill', 'name', '🏀 Splash \ud83c', '🏀 Splash'],
  ['drill', 'targetAttempts', ' 500 ', 500],
  ['drill', 'targetAttempts', '２５', 25],
  ['drill', 'timeLimitMin', '', null],
  ['workout', 'drillIds', ['a', 'a'], ['a', 'a']],
])('%s %s accepts %j, and its own output', (form, field, input, expected) => {
  expect(parseField(form, field, input).data[field]).toEqual(expected);
  expect(parseField(form, field, expected).data[field]).toEqual(expected);
});

describe.each([
  ['coach', 'displayName', 'Enter a name.', ['', '   ']],
  [
    'invite',
    'email',
    'Enter an email address like name@school.org.',
    ['', 'luis@school', 'a b@school.org'],
  ],
  [
    'lookup',
    'playerCode',
    'A player code has 8 letters and digits.',
    ['', 'AB12CD3', 'AB12CD345', 'AB12CD3🏀'],
  ],
  ['team', 'name', 'Enter a name of 2 to 40 characters.', [' V ']],
  ['team', 'name', 'Use 40 characters or fewer.', ['a'.repeat(41)]],
  ['team', 'season', 'Enter a season.', ['']],
  ['roster', 'jersey', 'Enter a whole number from 0 to 99.', ['100', '-1', '#23']],
  ['drill', 'name', 'Use 60 characters or fewer.', ['a'.repeat(61)]],
  [
    'drill',
    'targetAttempts',
    'Enter a whole number from 1 to 500.',
    ['', '0', '501', '2.5', '1e2', 'ten'],
  ],
  ['drill', 'timeLimitMin', 'Enter a whole number from 1 to 120.', ['0', '121']],
  ['drill', 'zone', 'Choose a zone.', [null]],
  [
    'drill',
    'shotType',
    'The free throw zone and the free throw shot type go together.',
    ['freethrow'],
  ],
  ['workout', 'drillIds', 'Add at least one drill.', [[]]],
  ['workout', 'drillIds', 'A workout holds up to 20 drills.', [Array(21).fill('a')]],
])('%s %s says "%s"', (form, field, message, inputs) => {
  test.each(inputs.map((input) => [input]))('for %j', (input) => {
    expect(parseField(form, field, input).error.issues[0]).toMatchObject({
      path: [field],
      message,
    });
  });
});
