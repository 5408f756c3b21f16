import { DAY_MS, getDay } from 'arcbook-functions/domain/days.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useRef } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { calendarStyles } from '../theme/calendarStyles.js';
import { colors } from '../theme/tokens.js';
import { Icon } from './Icon.js';

const MONDAY = 1;

// Extends into a Sheet's padding, so that seven 44px cells fit a 320px screen.
const CONTAINER_STYLE = { marginHorizontal: -12 };

const ICONS = {
  IconPrev: <Icon icon={ChevronLeft} color={colors.text} size={22} />,
  IconNext: <Icon icon={ChevronRight} color={colors.text} size={22} />,
};

/** A month calendar. `value`, `minDay`, `maxDay` and the `onChange` argument are local 'YYYY-MM-DD' dates. */
export function DayPicker({ value, minDay, maxDay, onChange }) {
  // DateTimePicker resets the visible month whenever the identity of its `onChange` changes.
  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  }, [onChange]);
  const handleChange = useCallback(({ date }) => {
    // `date` is local midnight, but on Hermes it is an hour off on the day of a clock change.
    onChangeRef.current(getDay(date.getTime() + DAY_MS / 2));
  }, []);

  return (
    <DateTimePicker
      mode="single"
      date={value}
      minDate={minDay}
      maxDate={maxDay}
      onChange={handleChange}
      firstDayOfWeek={MONDAY}
      components={ICONS}
      style={CONTAINER_STYLE}
      styles={calendarStyles}
    />
  );
}
