import { FormTextField } from '../../../components/FormTextField.js';

export function DisplayNameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
