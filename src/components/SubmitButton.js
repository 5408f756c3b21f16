import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { Button } from './Button.js';
import { InlineError } from './InlineError.js';

/** Submits a `form` from useSchemaForm, and shows why its last submission failed. */
export function SubmitButton({ form, ...buttonProps }) {
  const { isBusy, error } = useStore(form.submissionStore);
  // A save on the device ends before a spinner could be seen, so it need not wait for one.
  const hasSpinner = useDeferredValue(isBusy) && isBusy;
  return (
    <>
      <InlineError message={error} />
      <Button isBusy={hasSpinner} onPress={form.submit} {...buttonProps} />
    </>
  );
}
