import { findSiteAt } from './geography';
import { createEmptyRecord } from './recordFields';
import { createSavedLocationSite, createStationSite, EMPTY_SITE } from './stopSites';
import { listHomeLocations } from './tariffs';
import { HOME_NETWORK } from '../config/builtInNetworks';

/**
 * A draft is a stop plus the values below, which only its form uses. An automatic value follows
 * the other values until the person sets it.
 */
function createFormState(isAutomatic) {
  return {
    isCostAutomatic: isAutomatic,
    isTripAutomatic: isAutomatic,
    isStartAutomatic: isAutomatic,
    // Null stands for the last choice at the saved location.
    isOffPeak: null,
    // The currency pair, such as 'NOK/EUR', for which the person typed `convertedCost`.
    typedConversionPair: null,
  };
}

/** Nothing in a stored stop is automatic, so a later tariff or rate leaves it alone. */
export function createStoredStopDraft(stop) {
  return { ...stop, tripId: stop.liveTripId, ...createFormState(false) };
}

export function createStopDraft({ vehicleId, currency, now }) {
  return {
    ...createEmptyRecord('chargingStops'),
    ...EMPTY_SITE,
    ...createFormState(true),
    vehicleId,
    currency,
    startAt: now,
  };
}

/** On a completed trip the stop starts halfway between the trip's last stop, or start, and its end. */
export function createTripStopDraft(trip, now) {
  const { id: tripId, vehicleId, currency } = trip;
  const draft = {
    ...createStopDraft({ vehicleId, currency, now }),
    tripId,
    isTripAutomatic: false,
  };
  if (trip.status === 'active') {
    return draft;
  }
  const earliestAt = trip.stops
    .map(stop => stop.endAt ?? stop.startAt)
    .filter(instant => instant < trip.endAt)
    .reduce((latest, instant) => Math.max(latest, instant), trip.startAt);
  return { ...draft, startAt: Math.round((earliestAt + trip.endAt) / 2), isStartAutomatic: false };
}

/** A saved location at the station gives its network and tariff. */
export function addStation(draft, station, { networks, savedLocations }) {
  const savedLocation = findSiteAt(savedLocations, station);
  return {
    ...draft,
    ...createStationSite(station, networks),
    ...(savedLocation && { savedLocationId: savedLocation.id, networkId: savedLocation.networkId }),
  };
}

export function createHomeChargeDraft({ readings, savedLocations, ...context }) {
  const [home] = listHomeLocations(savedLocations);
  return {
    ...createStopDraft(context),
    ...(home ? createSavedLocationSite(home) : { networkId: HOME_NETWORK.id }),
    startPct: readings.batteryPct,
  };
}

/** A charge that is logged as it ends counts back from `now`. One with a known start keeps it. */
export function getTimesForDuration({ startAt, isStartAutomatic }, durationMs, now) {
  return isStartAutomatic
    ? { startAt: now - durationMs, endAt: now }
    : { startAt, endAt: startAt + durationMs };
}
