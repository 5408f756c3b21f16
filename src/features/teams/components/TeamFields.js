import { FormTextField } from '../../../components/FormTextField.js';

export function TeamFields({ form }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('season')}
      />
      <FormTextField
        control={form.control}
        name="season"
        label="Season"
        hint="A team holds one season of results."
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
