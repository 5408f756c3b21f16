import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDayWithYear } from '../lib/formatDates.js';
import { DayPicker } from './DayPicker.js';
import { PickerField } from './PickerField.js';
import { Sheet } from './Sheet.js';

/**
 * A field that opens a calendar. `value`, `minDay`, `maxDay` and the `onChange` argument are local
 * 'YYYY-MM-DD' dates. Takes Tamagui style props: pass `flex={1}` to share a row.
 */
export function DateField({ label, value, onChange, minDay, maxDay, error, ...styleProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(day) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatDayWithYear(value)}
        placeholder="Pick a date"
        icon={Calendar}
        error={error}
        onPress={() => setIsOpen(true)}
        {...styleProps}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <DayPicker
          value={value || undefined}
          minDay={minDay}
          maxDay={maxDay}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
