import HomeChargeRow from '../../components/reports/HomeChargeRow';
import HomeChargingSummary from '../../components/reports/HomeChargingSummary';
import ReportLayout from '../../components/reports/ReportLayout';
import { getYearPeriod } from '../../domain/periods';
import useExportFilter from '../../hooks/useExportFilter';
import useFormatter from '../../hooks/useFormatter';
import { getHomeFilter } from '../../services/reportTotals';
import { useGetHomeChargingTotalsQuery } from '../../store/reportEndpoints';
import { useGetStopPagesInfiniteQuery } from '../../store/stopEndpoints';
import { joinDetails } from '../../utils/text';

export default function HomeChargingReportScreen({ navigation }) {
  const exportFilter = useExportFilter({ period: getYearPeriod(Date.now()) });
  const { filter } = exportFilter;
  const { currency, formatAmounts, formatEnergy } = useFormatter();
  const totalsQuery = useGetHomeChargingTotalsQuery({ filter, currency });
  const query = useGetStopPagesInfiniteQuery({ filter: getHomeFilter(filter), currency });

  return (
    <ReportLayout
      title="Home charging report"
      exportFilter={exportFilter}
      exportKinds={{ workbook: 'homeWorkbook', csv: 'homeCsv' }}
      totalsQuery={totalsQuery}
      query={query}
      emptyState={{
        icon: 'home-lightning-bolt-outline',
        title: 'No home charges',
        message: 'Charges on the Home network show here by vehicle, ready to hand in.',
        action: { label: 'Log a charge', onPress: () => navigation.navigate('StopEdit') },
      }}
      renderSummary={totals => <HomeChargingSummary totals={totals} />}
      renderRecord={stop => <HomeChargeRow stop={stop} />}
      describeTotals={({ kwh, costs }) => joinDetails(formatEnergy(kwh), formatAmounts(costs))}
    />
  );
}
