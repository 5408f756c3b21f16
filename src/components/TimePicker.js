import { ChoiceGroup } from './ChoiceGroup.js';

const HOURS_PER_PERIOD = 12;
const QUARTER_HOUR_MINUTES = [0, 15, 30, 45];

const HOUR_OPTIONS = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
  value: (index + 1) % HOURS_PER_PERIOD,
  label: String(index + 1),
}));

const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: HOURS_PER_PERIOD, label: 'PM' },
];

const FOUR_COLUMN_STYLE = { flexBasis: '20%', flexGrow: 1, paddingHorizontal: 0 };
const SINGLE_ROW_STYLE = { flex: 1, paddingHorizontal: 0 };

function formatTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Hour, minute and AM/PM choices. `value` and the `onChange` argument are 'HH:mm' times. */
export function TimePicker({ value, onChange }) {
  const [hour, minute] = value.split(':').map(Number);
  const hourInPeriod = hour % HOURS_PER_PERIOD;
  const periodStartHour = hour - hourInPeriod;
  const minuteOptions = [...new Set([...QUARTER_HOUR_MINUTES, minute])]
    .sort((first, second) => first - second)
    .map((option) => ({ value: option, label: formatTwoDigits(option) }));

  function changeTime(nextHour, nextMinute) {
    onChange(`${formatTwoDigits(nextHour)}:${formatTwoDigits(nextMinute)}`);
  }

  return (
    <>
      <ChoiceGroup
        label="Hour"
        options={HOUR_OPTIONS}
        optionStyle={FOUR_COLUMN_STYLE}
        value={hourInPeriod}
        onChange={(nextHourInPeriod) => changeTime(periodStartHour + nextHourInPeriod, minute)}
      />
      <ChoiceGroup
        label="Minute"
        options={minuteOptions}
        optionStyle={SINGLE_ROW_STYLE}
        value={minute}
        onChange={(nextMinute) => changeTime(hour, nextMinute)}
      />
      <ChoiceGroup
        label="AM or PM"
        options={PERIOD_OPTIONS}
        optionStyle={SINGLE_ROW_STYLE}
        value={periodStartHour}
        onChange={(nextStartHour) => changeTime(nextStartHour + hourInPeriod, minute)}
      />
    </>
  );
}
