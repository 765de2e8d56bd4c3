import { StyleSheet, View } from 'react-native';

import ImportTotalsCard from './ImportTotalsCard';
import SampleRow from './SampleRow';
import { SPACING } from '../../config/theme';
import useFormatter from '../../hooks/useFormatter';
import { joinItems } from '../../utils/importText';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';

/** Everything of the preview above its list of unusable rows. */
export default function PreviewSummary({ plan }) {
  const formatter = useFormatter();
  const { kind, sampleRecords, duplicateLineNumbers, problems } = plan;
  const hasRecords = sampleRecords.length > 0;
  const duplicateCount = duplicateLineNumbers.length;

  return (
    <View style={styles.summary}>
      {hasRecords && <ImportTotalsCard plan={plan} />}
      {!hasRecords && problems.length === 0 && (
        <EmptyState
          icon="check"
          title="Nothing new"
          message="You already have everything in this file."
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="content-duplicate"
          title={`${formatter.formatCount(duplicateCount, 'duplicate')} will be skipped`}
          message={`${duplicateCount > 1 ? 'Lines' : 'Line'} ${joinItems(duplicateLineNumbers, formatter)}`}
        />
      )}
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatter.formatCount(problems.length, 'row')} can’t be imported`}
          message={
            hasRecords
              ? 'See why below. You can import the rest now, and the corrected file later.'
              : 'See why below. Go back to check the columns, or correct the file.'
          }
        />
      )}
      {hasRecords && <SectionHeader title="First rows" />}
      {sampleRecords.map(record => (
        <SampleRow key={record.id} kind={kind} record={record} />
      ))}
      {problems.length > 0 && <SectionHeader title="Rows left out" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
});
