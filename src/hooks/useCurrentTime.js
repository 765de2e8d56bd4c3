import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import useIsForeground from './useIsForeground';

/** Returns the time, refreshed every `intervalMs` only while the screen is visible. */
export default function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(Date.now);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isFocused, isForeground]);

  return now;
}
