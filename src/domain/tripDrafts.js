import { millisecondsInHour } from 'date-fns/constants';

import { createEmptyRecord } from './recordFields';

/**
 * Returns the first values of a trip that starts at `now`, from the vehicle's latest `readings`.
 * The battery size and currency are copied, so that later changes do not rewrite history.
 */
export function createActiveTripDraft({ vehicle, readings, settings, now }) {
  return {
    ...createEmptyRecord('trips'),
    vehicleId: vehicle.id,
    status: 'active',
    startAt: now,
    startOdometer: readings.odometer,
    startBatteryPct: readings.batteryPct,
    batteryKwh: vehicle.batteryKwh,
    currency: settings.currency,
    purpose: 'personal',
  };
}

export function createPastTripDraft(context) {
  return {
    ...createActiveTripDraft(context),
    status: 'completed',
    startAt: context.now - millisecondsInHour,
    endAt: context.now,
    homeEnergyPrice: context.settings.defaultPrice,
  };
}

/** Returns a draft with the route, distance and duration of `trip`, which ends at `context.now`. */
export function createRepeatedTripDraft(context, trip) {
  const draft = createPastTripDraft(context);
  const { title, purpose, startAddress, startLat, startLng, endAddress, endLat, endLng } = trip;
  const endBatteryPct = draft.startBatteryPct - (trip.startBatteryPct - trip.endBatteryPct);
  // Stops are not repeated, so the battery drop of a trip that had any says nothing.
  const isBatteryDropUsable = trip.stopCount === 0 && endBatteryPct >= 0 && endBatteryPct <= 100;

  return {
    ...draft,
    ...{ title, purpose, startAddress, startLat, startLng, endAddress, endLat, endLng },
    startAt: draft.endAt - (trip.endAt - trip.startAt),
    endOdometer: draft.startOdometer + trip.distance,
    endBatteryPct: isBatteryDropUsable ? endBatteryPct : null,
  };
}

/** Moves `draft` to another vehicle's `readings`. It keeps its distance, if it has one. */
export function getChangesForReadings(draft, { odometer, batteryPct }) {
  const isDistanceKept = [draft.startOdometer, draft.endOdometer, odometer].every(Number.isFinite);
  return {
    startOdometer: odometer,
    endOdometer: isDistanceKept ? odometer + draft.endOdometer - draft.startOdometer : null,
    startBatteryPct: batteryPct,
    endBatteryPct: null,
  };
}
