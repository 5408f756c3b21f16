import { Button } from './Button.js';
import { InlineError } from './InlineError.js';

/** Submits a `form` from useSchemaForm, and shows why its last submission failed. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <InlineError message={form.error} />
      <Button isBusy={form.isBusy} onPress={form.submit} {...buttonProps} />
    </>
  );
}
