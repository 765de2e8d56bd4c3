import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { getPurposeOption } from '../../utils/tripText';
import Badge from '../common/Badge';
import Figure from '../common/Figure';
import Notice from '../common/Notice';
import SecondaryText from '../common/SecondaryText';
import StatTile from '../common/StatTile';
import TileGrid from '../common/TileGrid';

function findCostProblem({ stops, missingCostCount, totalCost, currency }) {
  if (stops.some(stop => stop.cost === null)) {
    return 'A charging stop has no cost yet, so the total is incomplete. Tap the stop to add it.';
  }
  if (missingCostCount > 0) {
    return 'This trip has no electricity price, so the total is incomplete. Edit the trip to add it.';
  }
  if (totalCost === null) {
    return `A stop was paid in another currency. Add its amount in ${currency} to get one total.`;
  }
  return null;
}

/** The figures of a completed trip. */
export default function TripSummary({ trip }) {
  const formatter = useFormatter();
  const vehicle = useVehicles().getVehicle(trip.vehicleId);
  const costProblem = findCostProblem(trip);

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.headline}>
          <View role="group" aria-label="Distance">
            <Figure variant="displaySmall" {...formatter.getDistanceFigure(trip.distance)} />
          </View>
          <Badge label={getPurposeOption(trip.purpose).label} />
        </View>
        <SecondaryText>
          {joinDetails(
            formatter.formatWeekdayDate(trip.startAt),
            formatter.formatDuration(trip.endAt - trip.startAt),
            vehicle.name,
          )}
        </SecondaryText>
      </View>
      <TileGrid>
        <StatTile
          label="Efficiency"
          {...formatter.getEfficiencyFigure(trip.efficiency, vehicle.efficiencyUnit)}
        />
        <StatTile label="Energy used" {...formatter.getEnergyFigure(trip.energyKwh)} />
        <StatTile label="Total cost" value={formatter.formatAmounts(trip.costs)} />
        <StatTile
          label={`Cost per ${formatter.unitName}`}
          value={formatter.formatCostPerDistance(trip.costPerDistance, trip.currency)}
        />
      </TileGrid>
      {costProblem && <Notice tone="warning" message={costProblem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap + 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
