import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { formatClockTime } from '../lib/formatDates.js';
import { Button } from './Button.js';
import { PickerField } from './PickerField.js';
import { Sheet } from './Sheet.js';
import { TimePicker } from './TimePicker.js';

/**
 * A field that opens a time picker. `value` (required) and the `onChange` argument are 'HH:mm'
 * times. Takes Tamagui style props: pass `flex={1}` to share a row.
 */
export function TimeField({ label, value, onChange, error, ...styleProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerField
        label={label}
        valueText={formatClockTime(value)}
        icon={Clock}
        error={error}
        onPress={() => setIsOpen(true)}
        {...styleProps}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <TimePicker value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}
