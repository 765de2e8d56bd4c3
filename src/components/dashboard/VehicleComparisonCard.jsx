import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ExpandableList from './ExpandableList';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { listComparisonMetrics, rankVehicles } from '../../utils/vehicleComparison';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import MeterBar from '../charts/MeterBar';
import SelectChip from '../common/SelectChip';
import TextButton from '../common/TextButton';

const COLLAPSED_COUNT = 5;
const DEFAULT_ORDER_LABELS = { descending: 'Highest first', ascending: 'Lowest first' };

export default function VehicleComparisonCard({ trips: { totals, vehicles }, efficiencyUnit }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getVehicle } = useVehicles();
  const [metricIndex, setMetricIndex] = useState(0);
  const [isAscending, setIsAscending] = useState(false);
  const currency = totals.costs[0].currency;
  const metrics = listComparisonMetrics({ currency, efficiencyUnit }, formatter);
  const metric = metrics[metricIndex];
  const hasOrderButton = vehicles.length > COLLAPSED_COUNT;
  const orderLabels = metric.orderLabels ?? DEFAULT_ORDER_LABELS;

  function renderVehicle({ vehicleTotals, fraction }) {
    const { vehicleId, tripCount } = vehicleTotals;
    return (
      <FigureLine
        key={vehicleId}
        title={getVehicle(vehicleId).name}
        subtitle={joinDetails(
          formatter.formatCount(tripCount, 'trip'),
          metric.describe(vehicleTotals),
        )}
        value={metric.format(vehicleTotals)}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId })}
      >
        <MeterBar fraction={fraction} />
      </FigureLine>
    );
  }

  return (
    <ChartCard
      title="Vehicles compared"
      control={
        <SelectChip
          title="Sort by"
          options={metrics.map(({ label }, index) => ({ value: index, label }))}
          value={metricIndex}
          isHighlighted={false}
          onChange={setMetricIndex}
        />
      }
    >
      {hasOrderButton && (
        <TextButton
          label={isAscending ? orderLabels.ascending : orderLabels.descending}
          icon="swap-vertical"
          style={styles.order}
          onPress={() => setIsAscending(!isAscending)}
        />
      )}
      <ExpandableList
        items={rankVehicles(vehicles, metric, hasOrderButton && isAscending)}
        collapsedCount={COLLAPSED_COUNT}
        pluralName="vehicles"
        renderItem={renderVehicle}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  order: { alignSelf: 'flex-start', marginVertical: -10 },
});
