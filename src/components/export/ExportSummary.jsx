import useFormatter from '../../hooks/useFormatter';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';

/** What an export will hold. `totals` is `{ trips, stops }`. */
export default function ExportSummary({ totals: { trips, stops }, purpose }) {
  const { formatNumber, getDistanceFigure } = useFormatter();
  return (
    <Card role="group" aria-label="In this export">
      <FigureRow
        figures={[
          { label: 'Trips', value: formatNumber(trips.tripCount) },
          { label: 'Charges', value: formatNumber(stops.stopCount) },
          { label: 'Driven', ...getDistanceFigure(trips.distance) },
        ]}
      />
      {purpose && <SecondaryText>Only charges made during {purpose} trips.</SecondaryText>}
    </Card>
  );
}
