import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { convertToMiles } from '../../domain/units';
import useFormatter from '../../hooks/useFormatter';
import FigureRow from '../common/FigureRow';

/** Without a `plan`, as when there is no vehicle, only the figures of `route` show. */
export default function PlanFigures({ route, plan, assumptions, vehicle }) {
  const formatter = useFormatter();
  const { distanceKm, durationMinutes } = plan ?? route;
  const figures = [
    {
      ...formatter.getDistanceFigure(convertToMiles(distanceKm, 'km')),
      label: formatter.formatDuration(durationMinutes * millisecondsInMinute),
    },
    plan && {
      ...formatter.getEnergyFigure(plan.energyKwh),
      label: `At ${formatter.formatEfficiency(assumptions.milesPerKwh, vehicle.efficiencyUnit)}`,
    },
    plan?.stops.length > 0 && { value: formatter.formatMoney(plan.totalCost), label: 'Charging' },
    plan?.stops.length === 0 && !plan.gap && { value: '0', label: 'Stops' },
  ];

  return (
    <View style={styles.figures}>
      <FigureRow figures={figures.filter(Boolean)} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: SPACING.screen, paddingBottom: 8 },
});
