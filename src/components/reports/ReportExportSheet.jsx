import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import BottomSheet from '../common/BottomSheet';
import ChoiceList from '../export/ChoiceList';
import DeliveryButtons from '../export/DeliveryButtons';

const FORMATS = [
  {
    value: 'workbook',
    icon: 'file-excel-outline',
    label: 'Excel',
    description: 'A summary sheet and a detail sheet',
  },
  {
    value: 'csv',
    icon: 'file-delimited-outline',
    label: 'CSV',
    description: 'The rows, with their totals beneath',
  },
];

/** Calls `onExport(format, method)`, where `format` is 'workbook' or 'csv'. */
export default function ReportExportSheet({ onExport, onDismiss }) {
  const [format, setFormat] = useState(FORMATS[0].value);

  function exportReport(method) {
    onDismiss();
    onExport(format, method);
  }

  return (
    <BottomSheet title="Export report" onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChoiceList label="Format" options={FORMATS} value={format} onChange={setFormat} />
        <DeliveryButtons onDeliver={exportReport} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.card },
});
