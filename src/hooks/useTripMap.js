import { useMemo } from 'react';

import useFormatter from './useFormatter';
import { findSiteAt } from '../domain/geography';
import { buildTripGeometry } from '../domain/tripGeometry';
import { addStopEnergy, createSitePin } from '../utils/mapPins';

/** Returns MapCanvas's `focus`, pins and `lines` for `{ trips, separateStops }`, if loaded. */
export default function useTripMap(records) {
  const formatter = useFormatter();

  return useMemo(() => {
    const { sites, legs } = buildTripGeometry(records ?? { trips: [] });
    const isSingleTrip = records?.trips.length === 1;
    const pins = sites
      .map(createSitePin)
      .map(pin => (isSingleTrip && pin.stop ? addStopEnergy(pin, formatter) : pin));
    // The ends of a single trip always show, unless they are one site and would hide each other.
    const ends = isSingleTrip ? pins.filter(pin => pin.trip) : [];
    const fixedPins = ends.length === 2 && findSiteAt([ends[0]], ends[1]) ? [] : ends;
    return {
      focus: pins,
      fixedPins,
      pins: pins.filter(pin => !fixedPins.includes(pin)),
      lines: legs.map(leg => ({ ...leg, isDashed: true })),
    };
  }, [formatter, records]);
}
