import { useNavigation } from '@react-navigation/native';

import BatteryTrendCard from './BatteryTrendCard';
import SeasonRangeCard from './SeasonRangeCard';
import { getDefaultEfficiencyUnit } from '../../domain/units';
import useFormatter from '../../hooks/useFormatter';
import LinkRow from '../common/LinkRow';
import SecondaryText from '../common/SecondaryText';
import SectionHeader from '../common/SectionHeader';
import DashboardEmptyState from '../dashboard/DashboardEmptyState';
import MissingCostNote from '../dashboard/MissingCostNote';
import SummaryTiles from '../dashboard/SummaryTiles';

export default function VehicleStatistics({ vehicle, statistics }) {
  const navigation = useNavigation();
  const { unit, formatCount, formatDistance, formatEnergy, formatMonthYear } = useFormatter();
  const { recordPeriod, tripTotals, stopTotals, seasons, batteryTrend } = statistics;
  const vehicleId = vehicle.id;

  if (recordPeriod === null) {
    return <DashboardEmptyState vehicleId={vehicleId} />;
  }

  return (
    <>
      <SectionHeader title="Lifetime">
        <SecondaryText>{`Since ${formatMonthYear(recordPeriod.from)}`}</SecondaryText>
      </SectionHeader>
      <SummaryTiles
        trips={{ totals: tripTotals }}
        stops={{ totals: stopTotals }}
        efficiencyUnit={vehicle.efficiencyUnit ?? getDefaultEfficiencyUnit(unit)}
      />
      <MissingCostNote tripTotals={tripTotals} stopTotals={stopTotals} />
      {tripTotals.tripCount > 0 && <SeasonRangeCard vehicle={vehicle} seasons={seasons} />}
      <BatteryTrendCard trend={batteryTrend} />
      {tripTotals.tripCount > 0 && (
        <LinkRow
          icon="road-variant"
          title={formatCount(tripTotals.tripCount, 'trip')}
          subtitle={formatDistance(tripTotals.distance)}
          onPress={() => navigation.navigate('AllTrips', { vehicleId })}
        />
      )}
      {stopTotals.stopCount > 0 && (
        <LinkRow
          icon="lightning-bolt"
          title={formatCount(stopTotals.stopCount, 'charge')}
          subtitle={formatEnergy(stopTotals.kwh)}
          onPress={() => navigation.navigate('NetworkStops', { vehicleId })}
        />
      )}
    </>
  );
}
