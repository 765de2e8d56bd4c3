import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ReportExportSheet from './ReportExportSheet';
import { SPACING } from '../../config/theme';
import useExport from '../../hooks/useExport';
import AppButton from '../common/AppButton';
import QueryView from '../common/QueryView';
import Skeleton from '../common/Skeleton';
import ExportFilterChips from '../export/ExportFilterChips';
import ExportFooter from '../export/ExportFooter';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import MonthList from '../lists/MonthList';

/**
 * A report: its filter, `renderSummary(totals)` above a MonthList with `listProps`, and its export.
 * `exportKinds` is `{ workbook, csv }`, the kinds for useExport.
 */
export default function ReportLayout({
  title,
  exportFilter,
  exportKinds,
  totalsQuery,
  emptyState,
  renderSummary,
  ...listProps
}) {
  const { job, exportFile } = useExport(exportFilter.filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRows = listProps.query.data?.pages[0].records.length > 0;
  const emptyPeriodState = {
    ...emptyState,
    title: `${emptyState.title} on these dates`,
    action: {
      label: 'Show all time',
      tone: 'info',
      onPress: () => exportFilter.updateSelection({ period: null }),
    },
  };
  const summary = (
    <View style={styles.summary}>
      <QueryView query={totalsQuery} skeleton={<Skeleton rowCount={2} />}>
        {renderSummary}
      </QueryView>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ExportFilterChips exportFilter={exportFilter} style={styles.chips} />
      <MonthList
        listFilter={exportFilter}
        header={summary}
        emptyState={exportFilter.selection.period ? emptyPeriodState : emptyState}
        bottomClearance={SPACING.card}
        {...listProps}
      />
      {hasRows && (
        <ExportFooter job={job}>
          <AppButton
            label="Export report"
            icon="export-variant"
            tone="accent"
            onPress={() => setIsSheetOpen(true)}
          />
        </ExportFooter>
      )}
      {isSheetOpen && (
        <ReportExportSheet
          onExport={(format, method) => exportFile(exportKinds[format], method)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.screen },
  summary: { paddingVertical: 8, gap: 8 },
});
