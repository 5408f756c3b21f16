import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';

/**
 * Returns [params, setParams] for the route params that a screen's own controls change.
 * `navigation.setParams` re-renders every navigator, so the screen shows a change first.
 */
export function useRouteParams() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [update, setUpdate] = useState(null);
  const shownUpdate = useDeferredValue(update);

  useEffect(() => {
    if (shownUpdate) navigation.setParams(shownUpdate);
  }, [navigation, shownUpdate]);

  if (update && Object.entries(update).every(([name, value]) => params?.[name] === value)) {
    setUpdate(null);
  }

  return [{ ...params, ...update }, setUpdate];
}
