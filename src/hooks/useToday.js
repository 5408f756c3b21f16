import { addDays, getDay, getDayStart } from 'arcbook-functions/domain/days.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect.js';

/** Returns the device's current day as "YYYY-MM-DD", and re-renders when it changes. */
export function useToday() {
  const [today, setToday] = useState(() => getDay(Date.now()));
  const midnightTimerRef = useRef(null);

  const updateToday = useCallback(function updateToday() {
    const day = getDay(Date.now());
    setToday(day);
    clearTimeout(midnightTimerRef.current);
    midnightTimerRef.current = setTimeout(updateToday, getDayStart(addDays(day, 1)) - Date.now());
  }, []);

  // Timers stand still while the phone sleeps, so each return to the foreground restarts this one.
  useForegroundEffect(updateToday);
  useEffect(() => () => clearTimeout(midnightTimerRef.current), []);

  return today;
}
