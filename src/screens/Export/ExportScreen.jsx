import { useState } from 'react';

import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import SectionHeader from '../../components/common/SectionHeader';
import Skeleton from '../../components/common/Skeleton';
import ChoiceList from '../../components/export/ChoiceList';
import DeliveryButtons from '../../components/export/DeliveryButtons';
import ExportFilterChips from '../../components/export/ExportFilterChips';
import ExportFooter from '../../components/export/ExportFooter';
import ExportSummary from '../../components/export/ExportSummary';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import PurposeFilterChip from '../../components/lists/PurposeFilterChip';
import useExport from '../../hooks/useExport';
import useExportFilter from '../../hooks/useExportFilter';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useGetExportTotalsQuery } from '../../store/reportEndpoints';

function defineFormat(value, icon, label, description) {
  return { value, icon, label, description };
}

const FORMATS = [
  defineFormat('workbook', 'file-excel-outline', 'Excel', 'Everything, with totals'),
  defineFormat('tripsCsv', 'road-variant', 'CSV of trips', 'One row per trip'),
  defineFormat('stopsCsv', 'ev-station', 'CSV of charges', 'One row per charging stop'),
  defineFormat('json', 'code-json', 'JSON', 'For other apps and scripts'),
];

/** Returns what is missing for an export of `kind`, or null. */
function getEmptyMessage(kind, { trips, stops }) {
  const [rowCount, name] = {
    tripsCsv: [trips.tripCount, 'trips'],
    stopsCsv: [stops.stopCount, 'charges'],
  }[kind] ?? [trips.tripCount + stops.stopCount, 'trips or charges'];
  return rowCount === 0 ? `No ${name} match. Try other dates or filters.` : null;
}

/** Params: optionally `vehicleId` and `period`, as the first filter. */
export default function ExportScreen({ navigation, route }) {
  const exportFilter = useExportFilter(route.params);
  const { filter, selection, updateSelection } = exportFilter;
  const { currency } = useSettings();
  const { vehicles } = useVehicles();
  const query = useGetExportTotalsQuery({ filter, currency });
  const { job, exportFile } = useExport(filter);
  const [kind, setKind] = useState(FORMATS[0].value);
  const emptyMessage = query.data && getEmptyMessage(kind, query.data);

  if (vehicles.every(vehicle => vehicle.lastUsedAt === null)) {
    return (
      <Screen>
        <ScreenHeader title="Export" />
        <EmptyState
          icon="export-variant"
          title="Nothing to export yet"
          message="Log a trip or a charge, then take it with you as Excel, CSV or JSON."
          action={{
            label: 'Go to trips',
            onPress: () => navigation.popTo('Tabs', { screen: 'Trips' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Export" />
      <ScrollContent gap={8}>
        <ExportFilterChips exportFilter={exportFilter}>
          <PurposeFilterChip
            emptyLabel="Purpose"
            value={selection.purpose}
            onChange={purpose => updateSelection({ purpose })}
          />
        </ExportFilterChips>
        <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
          {totals => <ExportSummary totals={totals} purpose={selection.purpose} />}
        </QueryView>
        <SectionHeader title="Format" />
        <ChoiceList
          label="Format"
          options={FORMATS}
          value={kind}
          isDisabled={job.progress !== null}
          onChange={setKind}
        />
      </ScrollContent>
      <ExportFooter job={job}>
        {emptyMessage && <Notice message={emptyMessage} />}
        <DeliveryButtons
          isDisabled={!query.data || emptyMessage !== null}
          onDeliver={method => exportFile(kind, method)}
        />
      </ExportFooter>
    </Screen>
  );
}
