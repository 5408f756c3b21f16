import { useController } from 'react-hook-form';
import { ChoiceGroup } from './ChoiceGroup.js';

/** A ChoiceGroup bound to the react-hook-form field `name`. `onValueChange` runs after the form updates. */
export function FormChoiceGroup({ control, name, onValueChange, ...props }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <ChoiceGroup
      value={field.value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
