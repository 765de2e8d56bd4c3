import useFormatter from '../../hooks/useFormatter';
import { NO_VALUE } from '../../utils/numberFormatter';
import { describeStopCost } from '../../utils/stopText';
import { describeTariff } from '../../utils/tariffText';
import BatteryBar from '../common/BatteryBar';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';

export default function HomeChargeSummary({ form: { stop, tariff } }) {
  const formatter = useFormatter();
  const hasLevels = stop.startPct >= 0 && stop.endPct > stop.startPct && stop.endPct <= 100;

  return (
    <Card role="group" aria-label="Figures">
      <FigureRow
        figures={[
          {
            label: stop.isEnergyEstimated || stop.kwh === null ? 'Estimated energy' : 'Energy',
            ...formatter.getEnergyFigure(stop.kwh),
          },
          {
            label: 'Cost',
            value: Number.isFinite(stop.cost) ? describeStopCost(stop, formatter) : NO_VALUE,
          },
        ]}
      />
      {hasLevels && <BatteryBar startPct={stop.startPct} endPct={stop.endPct} />}
      {tariff && stop.isCostAutomatic && (
        <SecondaryText>{describeTariff(tariff, formatter)}</SecondaryText>
      )}
    </Card>
  );
}
