import { addDays, getDay, getDayStart } from 'arcbook-functions/domain/days.js';
import { useCallback, useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect.js';

/** Returns the device's current day as "YYYY-MM-DD", and re-renders when it changes. */
export function useToday() {
  const [today, setToday] = useState(() => getDay(Date.now()));

  // Timers do not run while the app is in the background.
  useForegroundEffect(useCallback(() => setToday(getDay(Date.now())), []));

  useEffect(() => {
    const tomorrow = addDays(today, 1);
    const timer = setTimeout(() => setToday(tomorrow), getDayStart(tomorrow) - Date.now());
    return () => clearTimeout(timer);
  }, [today]);

  return today;
}
