import { useMemo } from 'react';

import { buildTripGeometry } from '../domain/tripGeometry';
import { createSitePin } from '../utils/mapPins';

/** Returns MapCanvas's `focus`, pins and `lines` for `{ trips, separateStops }`, if loaded. */
export default function useTripMap(records) {
  return useMemo(() => {
    const { sites, legs } = buildTripGeometry(records ?? { trips: [] });
    return {
      focus: sites,
      pins: sites.map(createSitePin),
      lines: legs.map(leg => ({ ...leg, isDashed: true })),
    };
  }, [records]);
}
