import { useEffect, useEffectEvent, useState } from 'react';

import useCurrentLocation from './useCurrentLocation';

/** Returns `chosenLocation` as `location`. Without one it looks for the device's own. */
export default function useStartLocation(chosenLocation) {
  const { findLocation, isDenied, error } = useCurrentLocation();
  const [deviceLocation, setDeviceLocation] = useState(null);
  const location = chosenLocation ?? deviceLocation;
  const shouldLocate = !location && !isDenied;

  async function locateDevice() {
    setDeviceLocation(await findLocation());
  }

  const locateAutomatically = useEffectEvent(locateDevice);
  useEffect(() => {
    if (shouldLocate) {
      locateAutomatically();
    }
  }, [shouldLocate]);

  return { location, isDenied, error, locateDevice };
}
