import { calculateStopMetrics } from '../../domain/stopMetrics';
import useFormatter from '../../hooks/useFormatter';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';

export default function StopMetricsCard({ stop }) {
  const { formatRate, formatDuration, getPowerFigure } = useFormatter();
  const { pricePerKwh, averageKw, durationMs } = calculateStopMetrics(stop);

  return (
    <Card role="group" aria-label="Figures">
      <FigureRow
        figures={[
          { label: 'Per kWh', value: formatRate(pricePerKwh, stop.currency) },
          { label: 'Average', ...getPowerFigure(averageKw) },
          { label: 'Duration', value: formatDuration(durationMs) },
        ]}
      />
    </Card>
  );
}
