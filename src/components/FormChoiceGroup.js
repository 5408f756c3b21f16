import { useController } from 'react-hook-form';
import { ChoiceGroup } from './ChoiceGroup.js';

/** A ChoiceGroup bound to the react-hook-form field `name`. `onValueChange` runs after the form updates. */
export function FormChoiceGroup({ control, name, onValueChange, ...props }) {
  const rules = { onChange: ({ target }) => onValueChange?.(target.value) };
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <ChoiceGroup
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
