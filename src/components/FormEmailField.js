import { FormTextField } from './FormTextField.js';

/** The form field named `email`. Other props go to FormTextField. */
export function FormEmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
