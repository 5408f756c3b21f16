/**
 * Days are offsets from today: -1 is yesterday.
 *
 * accuracy       probability of a make on a catch-and-shoot attempt
 * reliability    probability of finishing a past assignment in full and in time
 * getForm        (day) => amount added to the accuracy
 * injuryDays     {first, last}: nothing due in this range is assigned to the player
 * effortsByDay   effort (see simulateSets.js) on work due today or later; the default is 'skipped'
 */

const SHOOTER = { paint: 0.7, midrange: 0.58, three: 0.47, freethrow: 0.88 };
const GUARD = { paint: 0.67, midrange: 0.5, three: 0.38, freethrow: 0.78 };
const WING = { paint: 0.69, midrange: 0.47, three: 0.33, freethrow: 0.72 };
const BIG = { paint: 0.79, midrange: 0.43, three: 0.19, freethrow: 0.58 };
const BEGINNER = { paint: 0.58, midrange: 0.36, three: 0.23, freethrow: 0.57 };

function definePlayer(playerCode, displayName, profile) {
  return {
    id: `demo-player-${playerCode.toLowerCase()}`,
    playerCode,
    displayName,
    jersey: null,
    position: null,
    reliability: 0.88,
    getForm: () => 0,
    effortsByDay: {},
    ...profile,
  };
}

const getSlumpingForm = (day) => (day > -14 ? -0.13 : 0);
const getImprovingForm = (day) => 0.08 + day * 0.003;

export const VARSITY_PLAYERS = [
  definePlayer('MAYA2K23', 'Maya Chen', {
    jersey: 23,
    position: 'G',
    accuracy: SHOOTER,
    reliability: 1,
    effortsByDay: { 0: 'started' },
  }),
  definePlayer('ZURI7P00', 'Zuri Okafor', {
    jersey: 0,
    position: 'G',
    accuracy: GUARD,
    effortsByDay: { 0: 'full', 1: 'started' },
  }),
  definePlayer('TESS4R11', 'Tess Lindqvist', {
    jersey: 11,
    position: 'G',
    accuracy: SHOOTER,
    getForm: getSlumpingForm,
    effortsByDay: { 0: 'full' },
  }),
  definePlayer('INES9D05', 'Inés Navarro', {
    jersey: 5,
    position: 'G',
    accuracy: WING,
    reliability: 0.97,
    getForm: getImprovingForm,
    effortsByDay: { 0: 'full', 1: 'full' },
  }),
  definePlayer('JADE3W03', 'Jade Thompson', {
    jersey: 3,
    position: 'G',
    accuracy: GUARD,
    reliability: 0.55,
  }),
  definePlayer('NOOR6H14', 'Noor Haddad', {
    jersey: 14,
    position: 'F',
    accuracy: WING,
    effortsByDay: { 0: 'full' },
  }),
  definePlayer('KEIR8M21', 'Keira O’Donnell', {
    jersey: 21,
    position: 'F',
    accuracy: GUARD,
    injuryDays: { first: -10, last: -1 },
    effortsByDay: { 0: 'started' },
  }),
  definePlayer('ALEX5B24', 'Alexandria Baptiste-Moore', {
    jersey: 24,
    position: 'F',
    accuracy: WING,
    reliability: 0.75,
  }),
  definePlayer('LANI2T32', 'Leilani Tuiasosopo', {
    jersey: 32,
    position: 'F',
    accuracy: BIG,
    isPostPlayer: true,
    effortsByDay: { 0: 'started' },
  }),
  definePlayer('BRIA7C44', 'Brianna Cole', {
    jersey: 44,
    position: 'C',
    accuracy: BIG,
    isPostPlayer: true,
    getForm: () => 0.04,
    effortsByDay: { 0: 'full' },
  }),
  definePlayer('MILA4V50', 'Mila Petrović', {
    jersey: 50,
    position: 'C',
    accuracy: BIG,
    isPostPlayer: true,
    reliability: 0.8,
    effortsByDay: { 0: 'short' },
  }),
  definePlayer('RUBY8N12', 'Ruby Nakamura', {
    jersey: 12,
    position: 'G',
    accuracy: GUARD,
    addedDay: -2,
  }),
  definePlayer('CASS6F10', 'Cassidy Ford', {
    jersey: 10,
    position: 'F',
    accuracy: WING,
    reliability: 0.7,
    removedDay: -19,
  }),
];

export const JUNIOR_VARSITY_PLAYERS = [
  definePlayer('ELLA3G02', 'Ella Grant', { jersey: 2, position: 'G', accuracy: WING }),
  definePlayer('PRIY5S08', 'Priya Shah', { jersey: 8, position: 'G', accuracy: BEGINNER }),
  definePlayer('DANI9R15', 'Daniela Ruiz', {
    jersey: 15,
    position: 'F',
    accuracy: BEGINNER,
    reliability: 0.7,
  }),
  definePlayer('HANA4K33', 'Hana Kowalski', { jersey: 33, position: 'C', accuracy: BEGINNER }),
];

/** Accounts on no team, for adding by code. */
export const UNROSTERED_PLAYERS = [
  definePlayer('AB12CD34', 'Jordan Ellis'),
  definePlayer('EF56GH78', 'Sam Adeyemi'),
  definePlayer('JK23LM45', 'Zoë Marchetti'),
  definePlayer('NP67QR89', 'Riley Park'),
];
