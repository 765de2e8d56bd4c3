import { startOfMinute } from 'date-fns/startOfMinute';

import { calculateTariffCost } from './tariffs';
import { ODOMETER_ROUNDING_MILES } from './tripSchemas';

const HIGH_MILEAGE_MILES = 1000;

/** Returns null unless both levels are known and in order. Charging losses are not included. */
export function estimateEnergy({ startPct, endPct }, batteryKwh) {
  const isKnown = [startPct, endPct, batteryKwh].every(Number.isFinite);
  return isKnown && endPct >= startPct ? ((endPct - startPct) * batteryKwh) / 100 : null;
}

/** Returns 'high' or 'low' for a reading that needs confirming, and otherwise null. */
export function findOdometerWarning(odometer, previousOdometer) {
  if (odometer === null || previousOdometer === null) {
    return null;
  }
  if (odometer > previousOdometer + HIGH_MILEAGE_MILES + ODOMETER_ROUNDING_MILES) {
    return 'high';
  }
  return odometer < previousOdometer - ODOMETER_ROUNDING_MILES ? 'low' : null;
}

/** Picked times have no seconds, so the trip's first minute counts in full. */
export function isDuringTrip({ startAt, endAt }, trip) {
  return (
    (endAt ?? startAt) >= startOfMinute(trip.startAt).getTime() &&
    (trip.endAt === null || startAt <= trip.endAt)
  );
}

export function findActiveTrip(stop, activeTrips) {
  return activeTrips.find(trip => trip.vehicleId === stop.vehicleId && isDuringTrip(stop, trip));
}

export function getCurrencyPair(currency, totalCurrency) {
  return `${currency}/${totalCurrency}`;
}

/** Returns the stop's own rate for the pair, if it has one. */
function findOwnRate({ cost, currency, convertedCost, convertedCurrency }, pair) {
  const hasRate = getCurrencyPair(currency, convertedCurrency) === pair && convertedCost !== null;
  return hasRate && cost ? convertedCost / cost : null;
}

function calculateConversion(draft, { initialDraft, totalCurrency, lastRate }) {
  const pair = getCurrencyPair(draft.currency, totalCurrency);
  if (draft.typedConversionPair === pair) {
    return { convertedCurrency: draft.convertedCost === null ? null : totalCurrency };
  }
  const isUnchanged = ['cost', 'currency', 'tripId'].every(
    name => draft[name] === initialDraft[name],
  );
  if (isUnchanged) {
    const { convertedCost, convertedCurrency } = initialDraft;
    return { convertedCost, convertedCurrency, typedConversionPair: null };
  }
  const rate = findOwnRate(initialDraft, pair) ?? lastRate;
  const isConvertible =
    draft.currency !== totalCurrency && [draft.cost, rate].every(Number.isFinite);
  return {
    convertedCost: isConvertible ? draft.cost * rate : null,
    convertedCurrency: isConvertible ? totalCurrency : null,
    typedConversionPair: null,
  };
}

/**
 * Returns the values of `draft` that follow from its others. `totalCurrency` is that of the stop's
 * trip or of Settings, and `lastRate` the last exchange rate into it.
 */
export function calculateAutomaticValues(draft, context) {
  const { activeTrips, tariff, isOffPeak, totalCurrency } = context;
  return {
    ...(draft.isTripAutomatic && { tripId: findActiveTrip(draft, activeTrips)?.id ?? null }),
    ...(draft.isCostAutomatic && {
      cost: tariff && calculateTariffCost(tariff, draft, isOffPeak),
      currency: tariff?.currency ?? draft.currency,
    }),
    ...(totalCurrency && calculateConversion(draft, context)),
  };
}
