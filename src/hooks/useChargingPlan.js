import { useMemo } from 'react';

import useNetworks from './useNetworks';
import useSettings from './useSettings';
import { planCharging } from '../domain/chargingPlan';
import { resolvePlanAssumptions } from '../domain/planAssumptions';
import { pricePlanStops } from '../domain/planCosts';
import { useListRecentNetworkTotalsQuery } from '../store/mapEndpoints';
import { useGetTripTotalsQuery } from '../store/tripEndpoints';
import { useGetLatestReadingsQuery } from '../store/vehicleEndpoints';

/**
 * Plans `route` for `vehicle`, either of which may be undefined, with the assumptions that the
 * person entered in `overrides`. `assumptions` and `plan` are null until their inputs have loaded.
 * `failedQuery` is a database read that failed, if any.
 */
export default function useChargingPlan({ route, vehicle, overrides }) {
  const { currency } = useSettings();
  const { networks } = useNetworks();
  const vehicleId = vehicle?.id;
  const options = { skip: !vehicle };
  const queries = [
    useGetLatestReadingsQuery({ vehicleId }, options),
    useGetTripTotalsQuery({ filter: { vehicleId }, currency }, options),
    useListRecentNetworkTotalsQuery({ currency }, options),
  ];
  const [readings, tripTotals, networkTotals] = queries.map(query => query.currentData);

  const assumptions = useMemo(
    () =>
      readings && tripTotals
        ? resolvePlanAssumptions({
            overrides,
            latestBatteryPct: readings.batteryPct,
            averageMilesPerKwh: tripTotals.efficiency,
          })
        : null,
    [overrides, readings, tripTotals],
  );

  const plan = useMemo(() => {
    if (!route || !assumptions || !networkTotals) {
      return null;
    }
    const { batteryKwh, connectors } = vehicle;
    const unpricedPlan = planCharging({ route, batteryKwh, connectors, ...assumptions });
    return {
      ...unpricedPlan,
      ...pricePlanStops(unpricedPlan.stops, { networkTotals, networks }),
    };
  }, [assumptions, networks, networkTotals, route, vehicle]);

  return { assumptions, plan, failedQuery: queries.find(query => query.isError) };
}
