import ChangeLabel from './ChangeLabel';
import useFormatter from '../../hooks/useFormatter';
import { listSummaryFigures } from '../../utils/summaryFigures';
import StatTile from '../common/StatTile';
import TileGrid from '../common/TileGrid';

/** `trips` and `stops` each hold `totals`, and `previousTotals` from the `baselineName` period. */
export default function SummaryTiles({ trips, stops, efficiencyUnit, baselineName }) {
  const formatter = useFormatter();

  return (
    <TileGrid>
      {listSummaryFigures({ trips, stops, efficiencyUnit }, formatter).map(
        ({ label, value, unit, change, betterDirection, currencyNote }) => (
          <StatTile key={label} label={label} value={value} unit={unit}>
            {change !== null && (
              <ChangeLabel
                change={change}
                betterDirection={betterDirection}
                baselineName={[baselineName, currencyNote].filter(Boolean).join(' ')}
              />
            )}
          </StatTile>
        ),
      )}
    </TileGrid>
  );
}
