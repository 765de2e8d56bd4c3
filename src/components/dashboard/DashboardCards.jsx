import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import CostPerDistanceCard from './CostPerDistanceCard';
import EfficiencyCard from './EfficiencyCard';
import FuelSavingCard from './FuelSavingCard';
import InsightList from './InsightList';
import MissingCostNote from './MissingCostNote';
import NetworkUsageCard from './NetworkUsageCard';
import SpendCard from './SpendCard';
import StatisticsCard from './StatisticsCard';
import SummaryTiles from './SummaryTiles';
import VehicleComparisonCard from './VehicleComparisonCard';
import { DAYS_IN_YEAR } from '../../domain/statistics';
import { getDefaultEfficiencyUnit } from '../../domain/units';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import Notice from '../common/Notice';

function describePreviousPeriod({ from, to }) {
  const dayCount = differenceInCalendarDays(to, from);
  return dayCount === DAYS_IN_YEAR ? 'prior year' : `prior\u00A0${dayCount}\u00A0d`;
}

/** The cards for which `dashboard` has records. */
export default function DashboardCards({ dashboard }) {
  const { unit } = useSettings();
  const { vehicles, getVehicle } = useVehicles();
  const { trips, stops, insights, insightsSince, vehicleId, period, previousPeriod } = dashboard;
  const baselineName = previousPeriod && describePreviousPeriod(previousPeriod);
  const shownVehicles = vehicleId ? [getVehicle(vehicleId)] : vehicles;
  const vehicleUnits = new Set(shownVehicles.map(vehicle => vehicle.efficiencyUnit));
  const sharedUnit = vehicleUnits.size === 1 ? shownVehicles[0].efficiencyUnit : null;
  const efficiencyUnit = sharedUnit ?? getDefaultEfficiencyUnit(unit);
  const hasTrips = trips.totals.tripCount > 0;
  const hasStops = stops.totals.stopCount > 0;

  return (
    <>
      <SummaryTiles {...{ trips, stops, efficiencyUnit, baselineName }} />
      <MissingCostNote tripTotals={trips.totals} stopTotals={stops.totals} />
      {hasTrips && <EfficiencyCard trips={trips} efficiencyUnit={efficiencyUnit} />}
      {insights.length > 0 && <InsightList insights={insights} since={insightsSince} />}
      {hasStops && <NetworkUsageCard stops={stops} vehicleId={vehicleId} period={period} />}
      {trips.vehicles.length > 1 && (
        <VehicleComparisonCard trips={trips} efficiencyUnit={efficiencyUnit} />
      )}
      {hasTrips && <CostPerDistanceCard trips={trips} />}
      {hasStops && <SpendCard stops={stops} />}
      {hasTrips && <FuelSavingCard completeCosts={trips.completeCosts} />}
      <StatisticsCard dashboard={dashboard} efficiencyUnit={efficiencyUnit} />
      {!hasTrips && <Notice icon="chart-line" message="Log a trip to see trends" />}
    </>
  );
}
