import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** A TextField bound to the react-hook-form field `name`. It stores the typed text as a string. */
export function FormTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
