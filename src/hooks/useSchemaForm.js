import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Returns react-hook-form's methods, plus {submit, isBusy, isDone, error}.
 * `onSubmit` receives the values as `schema` parsed them.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, isSingleUse }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { run, reset: resetAction, ...actionState } = useAsyncAction(onSubmit, { isSingleUse });
  const submit = form.handleSubmit((values) => run(values), resetAction);
  return { ...form, ...actionState, submit };
}
