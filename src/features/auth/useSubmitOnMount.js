import { useEffect, useEffectEvent } from 'react';

/** Submits `form` once on mount if `hasValues`, so the coach is not asked for what is known. */
export function useSubmitOnMount(form, hasValues) {
  const submitKnownValues = useEffectEvent(() => {
    if (hasValues) form.submit();
  });
  useEffect(() => {
    submitKnownValues();
  }, []);
}
