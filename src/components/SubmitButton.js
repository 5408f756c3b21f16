import { useStore } from 'zustand';
import { Button } from './Button.js';
import { InlineError } from './InlineError.js';

/** Submits a `form` from useSchemaForm, and shows why its last submission failed. */
export function SubmitButton({ form, ...buttonProps }) {
  const { isBusy, error } = useStore(form.submissionStore);
  return (
    <>
      <InlineError message={error} />
      <Button isBusy={isBusy} onPress={form.submit} {...buttonProps} />
    </>
  );
}
