import { runInThisContext } from 'node:vm';
import { render } from '@testing-library/react-native';
import { DayPicker } from '../../src/components/DayPicker.js';
import { pressButton } from './support/actions.js';

// Jest's `process.env` is a copy, whose TZ has no effect.
const nodeEnvironment = runInThisContext('process.env');
const { DateTimeFormat } = Intl;
const { timeZone: originalTimeZone } = DateTimeFormat().resolvedOptions();

beforeEach(() => {
  // Hermes formats midnight as 24:00 when `hour12` is false.
  Intl.DateTimeFormat = function (locales, { hour12, ...options } = {}) {
    return DateTimeFormat(locales, hour12 === false ? { ...options, hourCycle: 'h24' } : options);
  };
});

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
  nodeEnvironment.TZ = originalTimeZone;
});

test.each([
  ['America/New_York', '2027-03', '14'],
  ['America/New_York', '2027-11', '07'],
  ['Europe/London', '2027-10', '31'],
  ['Australia/Sydney', '2027-04', '04'],
])(
  'a day with a clock change is picked exactly: %s, %s-%s',
  async (timeZone, month, dayOfMonth) => {
    nodeEnvironment.TZ = timeZone;
    const onChange = jest.fn();
    render(<DayPicker value={`${month}-20`} onChange={onChange} />);

    await pressButton(String(Number(dayOfMonth)));

    expect(onChange).toHaveBeenLastCalledWith(`${month}-${dayOfMonth}`);
  },
);
