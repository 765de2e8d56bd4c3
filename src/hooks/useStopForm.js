import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import useSavedLocations from './useSavedLocations';
import useSaveForm from './useSaveForm';
import useSaveStop from './useSaveStop';
import useSettings from './useSettings';
import useVehicles from './useVehicles';
import { calculateAutomaticValues, estimateEnergy, findActiveTrip } from '../domain/stopRules';
import { findTariff } from '../domain/tariffs';
import { useGetOffPeakChoicesQuery } from '../store/savedLocationEndpoints';
import { useGetLastExchangeRateQuery, useListTripsAroundQuery } from '../store/stopEndpoints';
import { useListActiveTripsQuery } from '../store/tripEndpoints';

/** Returns the trips that `stop` can join, and the currency of the totals that it enters. */
function useStopTrips({ vehicleId, startAt, tripId }) {
  const { currency } = useSettings();
  const { data: activeTrips = [] } = useListActiveTripsQuery();
  const { data: trips = [] } = useListTripsAroundQuery({ vehicleId, at: startAt, tripId });
  const trip = [...trips, ...activeTrips].find(({ id }) => id === tripId);
  // The currency is undefined until the trip is read.
  return { activeTrips, trips, trip, totalCurrency: tripId === null ? currency : trip?.currency };
}

/**
 * Runs the form of a stop draft and keeps its automatic values current. The result goes to
 * FormScreen and to the stop's fields; its `stop` holds the form's values.
 */
export default function useStopForm({ schema, draft }) {
  const [initialDraft] = useState(draft);
  const settings = useSettings();
  const savedLocations = useSavedLocations();
  const { getVehicle } = useVehicles();
  const form = useSaveForm({ schema, defaultValues: initialDraft, onSave: useSaveStop() });
  const { control, formState, getValues, setValue, trigger } = form.methods;
  const { isSubmitted } = formState;
  const stop = useWatch({ control });

  const { activeTrips, trips, trip, totalCurrency } = useStopTrips(stop);
  const isForeign = totalCurrency !== undefined && stop.currency !== totalCurrency;
  const { currentData: lastRate } = useGetLastExchangeRateQuery(
    { currency: stop.currency, totalCurrency },
    { skip: !isForeign },
  );
  const { data: offPeakChoices } = useGetOffPeakChoicesQuery();
  const isOffPeak = stop.isOffPeak ?? offPeakChoices?.[stop.savedLocationId] ?? false;
  const tariff = findTariff(stop, savedLocations, settings);

  /** Only what the person causes counts as a change that leaving the form asks about. */
  function setValues(values, { isAutomatic = false } = {}) {
    const changes = Object.entries(values).filter(
      ([name, value]) => !Object.is(value, getValues(name)),
    );
    changes.forEach(([name, value]) => setValue(name, value, { shouldDirty: !isAutomatic }));
    if (isSubmitted && changes.length > 0) {
      trigger();
    }
  }

  useEffect(() => {
    const context = { initialDraft, activeTrips, tariff, isOffPeak, totalCurrency, lastRate };
    setValues(calculateAutomaticValues(getValues(), context), { isAutomatic: true });
  });

  /** Runs after a battery level or the vehicle changes. Typed energy is never replaced. */
  function updateEstimate() {
    const values = getValues();
    if (values.kwh === null || values.isEnergyEstimated) {
      const kwh = estimateEnergy(values, getVehicle(values.vehicleId).batteryKwh);
      setValues({ kwh, isEnergyEstimated: kwh !== null });
    }
    if (isSubmitted) {
      trigger('endPct');
    }
  }

  return {
    ...form,
    stop,
    initialDraft,
    savedLocation: savedLocations.find(location => location.id === stop.savedLocationId),
    tariff,
    isOffPeak,
    trips,
    trip,
    hasActiveTrip:
      findActiveTrip({ ...initialDraft, vehicleId: stop.vehicleId }, activeTrips) !== undefined,
    totalCurrency,
    isForeign,
    setValues,
    updateEstimate,
  };
}
