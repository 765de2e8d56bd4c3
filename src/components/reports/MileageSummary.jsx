import { useNavigation } from '@react-navigation/native';

import ReportTotalCard from './ReportTotalCard';
import VehicleBreakdown from './VehicleBreakdown';
import useFormatter from '../../hooks/useFormatter';
import useMileageRate from '../../hooks/useMileageRate';
import { joinDetails } from '../../utils/text';
import LinkRow from '../common/LinkRow';

export default function MileageSummary({ totals: { total, vehicleRows } }) {
  const navigation = useNavigation();
  const { unitName, formatCount, formatDistance, formatNumber, formatPercent, getDistanceFigure } =
    useFormatter();
  const { rateText, formatClaim } = useMileageRate();
  const distanceFigure = getDistanceFigure(total.businessDistance);
  const figures = [
    { label: 'Trips', value: formatNumber(total.tripCount) },
    { label: 'Of all driving', value: formatPercent(total.businessShare) },
  ];
  const rows = vehicleRows
    .filter(row => row.tripCount > 0)
    .sort((first, second) => second.businessDistance - first.businessDistance)
    .map(row => ({
      vehicleId: row.vehicleId,
      subtitle: joinDetails(
        formatCount(row.tripCount, 'trip'),
        `${formatPercent(row.businessShare)} business`,
      ),
      value: formatDistance(row.businessDistance),
      detail: formatClaim(row.businessDistance),
    }));

  return (
    <>
      {rateText ? (
        <ReportTotalCard
          label="To claim"
          figure={{ value: formatClaim(total.businessDistance) }}
          figures={[{ label: 'Business', ...distanceFigure }, ...figures]}
        />
      ) : (
        <ReportTotalCard label="Driven for business" figure={distanceFigure} figures={figures} />
      )}
      <LinkRow
        icon="cash-multiple"
        title={rateText ? `Rate per ${unitName}` : `Set your rate per ${unitName}`}
        subtitle={rateText ? undefined : 'See how much you can claim'}
        value={rateText}
        onPress={() => navigation.navigate('MileageRate')}
      />
      <VehicleBreakdown rows={rows} />
    </>
  );
}
