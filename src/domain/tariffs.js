import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { createEmptyRecord } from './recordFields';
import { calculateStopMetrics } from './stopMetrics';
import { HOME_NETWORK } from '../config/builtInNetworks';

// A tariff is the currency, prices and off-peak window of a saved location.

// Every time zone changes its clocks at a multiple of this interval in UTC.
const CLOCK_CHANGE_INTERVAL_MS = 15 * millisecondsInMinute;

export function hasPrice({ pricePerKwh, pricePerMinute, fixedFee }) {
  return [pricePerKwh, pricePerMinute, fixedFee].some(Number.isFinite);
}

export function hasOffPeakWindow({ offPeakPricePerKwh, offPeakStartMinute, offPeakEndMinute }) {
  return [offPeakPricePerKwh, offPeakStartMinute, offPeakEndMinute].every(Number.isFinite);
}

export function listHomeLocations(savedLocations) {
  return savedLocations.filter(location => location.networkId === HOME_NETWORK.id);
}

/** Returns the stop's saved location if it has a price, else the default price at home, or null. */
export function findTariff({ savedLocationId, networkId }, savedLocations, settings) {
  const savedLocation = savedLocations.find(location => location.id === savedLocationId);
  if (savedLocation && hasPrice(savedLocation)) {
    return savedLocation;
  }
  if (networkId === HOME_NETWORK.id && settings.defaultPrice !== null) {
    const { currency, defaultPrice: pricePerKwh } = settings;
    return { ...createEmptyRecord('savedLocations'), currency, pricePerKwh };
  }
  return null;
}

/** Returns a running total of off-peak time up to `localMs`, on a clock that never changes. */
function accumulateOffPeakMs({ offPeakStartMinute, offPeakEndMinute }, localMs) {
  const windowMinutes = (offPeakEndMinute - offPeakStartMinute + minutesInDay) % minutesInDay;
  const windowMs = windowMinutes * millisecondsInMinute;
  const elapsedMs = localMs - offPeakStartMinute * millisecondsInMinute;
  const dayCount = Math.floor(elapsedMs / millisecondsInDay);
  return dayCount * windowMs + Math.min(elapsedMs - dayCount * millisecondsInDay, windowMs);
}

/** Returns how long the device's clock shows an off-peak time between two instants. */
function measureOffPeakMs(tariff, startAt, endAt) {
  let offPeakMs = 0;
  let from = startAt;
  while (from < endAt) {
    const intervalIndex = Math.floor(from / CLOCK_CHANGE_INTERVAL_MS);
    const to = Math.min((intervalIndex + 1) * CLOCK_CHANGE_INTERVAL_MS, endAt);
    const offsetMs = -new Date(from).getTimezoneOffset() * millisecondsInMinute;
    offPeakMs +=
      accumulateOffPeakMs(tariff, to + offsetMs) - accumulateOffPeakMs(tariff, from + offsetMs);
    from = to;
  }
  return offPeakMs;
}

/** Returns the off-peak fraction of a stop's energy. `isOffPeak` decides when it has no duration. */
export function calculateOffPeakShare(tariff, stop, isOffPeak) {
  if (!hasOffPeakWindow(tariff)) {
    return 0;
  }
  const { durationMs } = calculateStopMetrics(stop);
  return durationMs === null
    ? Number(isOffPeak)
    : measureOffPeakMs(tariff, stop.startAt, stop.endAt) / durationMs;
}

/** Returns null while the stop lacks its energy, or the duration that a per-minute price needs. */
export function calculateTariffCost(tariff, stop, isOffPeak = false) {
  const { durationMs } = calculateStopMetrics(stop);
  if (!Number.isFinite(stop.kwh) || (tariff.pricePerMinute && durationMs === null)) {
    return null;
  }
  const offPeakKwh = stop.kwh * calculateOffPeakShare(tariff, stop, isOffPeak);
  return (
    (stop.kwh - offPeakKwh) * (tariff.pricePerKwh ?? 0) +
    offPeakKwh * (tariff.offPeakPricePerKwh ?? 0) +
    ((durationMs ?? 0) / millisecondsInMinute) * (tariff.pricePerMinute ?? 0) +
    (tariff.fixedFee ?? 0)
  );
}
