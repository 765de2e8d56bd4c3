import useFormatter from '../../hooks/useFormatter';
import Notice from '../common/Notice';

/** Says how many trips and charges are not wholly in the cost totals. */
export default function MissingCostNote({ tripTotals, stopTotals }) {
  const { formatCount } = useFormatter();
  const subjects = [
    tripTotals.missingCostCount > 0 && formatCount(tripTotals.missingCostCount, 'trip'),
    stopTotals.missingCostCount > 0 && formatCount(stopTotals.missingCostCount, 'charge'),
  ].filter(Boolean);

  return (
    subjects.length > 0 && (
      <Notice
        message={`A cost is missing from ${subjects.join(' and ')}, so totals are incomplete.`}
      />
    )
  );
}
