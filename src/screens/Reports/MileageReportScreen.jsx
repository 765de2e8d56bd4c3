import MileageSummary from '../../components/reports/MileageSummary';
import MileageTripRow from '../../components/reports/MileageTripRow';
import ReportLayout from '../../components/reports/ReportLayout';
import { getYearPeriod } from '../../domain/periods';
import useExportFilter from '../../hooks/useExportFilter';
import useFormatter from '../../hooks/useFormatter';
import useMileageRate from '../../hooks/useMileageRate';
import { getBusinessFilter } from '../../services/reportTotals';
import { useGetMileageTotalsQuery } from '../../store/reportEndpoints';
import { useGetTripPagesInfiniteQuery } from '../../store/tripEndpoints';
import { joinDetails } from '../../utils/text';

export default function MileageReportScreen({ navigation }) {
  const exportFilter = useExportFilter({ period: getYearPeriod(Date.now()) });
  const { filter } = exportFilter;
  const { currency, formatDistance } = useFormatter();
  const { formatClaim } = useMileageRate();
  const totalsQuery = useGetMileageTotalsQuery({ filter, currency });
  const query = useGetTripPagesInfiniteQuery({ filter: getBusinessFilter(filter), currency });

  return (
    <ReportLayout
      title="Mileage report"
      exportFilter={exportFilter}
      exportKinds={{ workbook: 'mileageWorkbook', csv: 'mileageCsv' }}
      totalsQuery={totalsQuery}
      query={query}
      emptyState={{
        icon: 'briefcase-outline',
        title: 'No business trips',
        message: 'Set a trip’s purpose to Business, and it shows here with what you can claim.',
        action: { label: 'See all trips', onPress: () => navigation.navigate('AllTrips') },
      }}
      renderSummary={totals => <MileageSummary totals={totals} />}
      renderRecord={trip => <MileageTripRow trip={trip} />}
      describeTotals={({ distance }) =>
        joinDetails(formatDistance(distance), formatClaim(distance))
      }
    />
  );
}
