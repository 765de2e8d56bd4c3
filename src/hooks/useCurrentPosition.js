import { useCallback, useEffect, useState } from 'react';

import useAdapters from './useAdapters';
import useIsForeground from './useIsForeground';

/**
 * `findPosition()` asks for permission if needed and resolves to one GPS fix. It resolves to null
 * when there is none, and `isDenied` or `error` then says why.
 */
export default function useCurrentPosition() {
  const { geolocation } = useAdapters();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState(null);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      geolocation.getPermission().then(permission => {
        if (permission !== 'undetermined') {
          setIsDenied(permission === 'denied');
        }
      }, setError);
    }
  }, [geolocation, isForeground]);

  const findPosition = useCallback(async () => {
    setIsLocating(true);
    setError(null);
    try {
      const isGranted = (await geolocation.requestPermission()) === 'granted';
      setIsDenied(!isGranted);
      return isGranted ? await geolocation.getCurrentPosition() : null;
    } catch (positionError) {
      if (positionError.code === 'LOCATION_DENIED') {
        setIsDenied(true);
      } else {
        setError(positionError);
      }
      return null;
    } finally {
      setIsLocating(false);
    }
  }, [geolocation]);

  return { findPosition, isDenied, isLocating, error };
}
