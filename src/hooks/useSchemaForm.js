import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useActionRunner } from './useAsyncAction.js';

/**
 * Returns react-hook-form's methods, plus `submit` and `submissionStore`, the store of
 * useActionRunner. `onSubmit` receives the values as `schema` parsed them.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, isSingleUse }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { run, store: submissionStore } = useActionRunner(onSubmit, { isSingleUse });
  const clearOutcome = () => submissionStore.setState({ isDone: false, error: null });
  const submit = form.handleSubmit((values) => run(values), clearOutcome);
  return { ...form, submit, submissionStore };
}
