import { useMemo } from 'react';

import { findSiteAt } from '../domain/geography';
import { buildTripGeometry } from '../domain/tripGeometry';
import { createSitePin } from '../utils/mapPins';

/** Returns MapCanvas's `focus`, pins and `lines` for `{ trips, separateStops }`, if loaded. */
export default function useTripMap(records) {
  return useMemo(() => {
    const { sites, legs } = buildTripGeometry(records ?? { trips: [] });
    const pins = sites.map(createSitePin);
    // The ends of a single trip always show, unless they are one site and would hide each other.
    const ends = records?.trips.length === 1 ? pins.filter(pin => pin.trip) : [];
    const fixedPins = ends.length === 2 && findSiteAt([ends[0]], ends[1]) ? [] : ends;
    return {
      focus: sites,
      fixedPins,
      pins: pins.filter(pin => !fixedPins.includes(pin)),
      lines: legs.map(leg => ({ ...leg, isDashed: true })),
    };
  }, [records]);
}
