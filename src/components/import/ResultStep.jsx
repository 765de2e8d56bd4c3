import { useNavigation } from '@react-navigation/native';

import ImportStep from './ImportStep';
import ImportTotalsCard from './ImportTotalsCard';
import useFormatter from '../../hooks/useFormatter';
import { describeRecordCount, joinItems } from '../../utils/importText';
import AppButton from '../common/AppButton';
import EmptyState from '../common/EmptyState';
import LinkRow from '../common/LinkRow';
import FieldRow from '../form/FieldRow';
import ScrollContent from '../layout/ScrollContent';

const TABS_BY_KIND = { trips: 'Trips', chargingStops: 'Charging' };

function describeSkippedRows({ duplicateLineNumbers, problems }, formatter) {
  const counts = [
    duplicateLineNumbers.length > 0 &&
      formatter.formatCount(duplicateLineNumbers.length, 'duplicate'),
    problems.length > 0 && formatter.formatCount(problems.length, 'unusable row'),
  ].filter(Boolean);
  return counts.length > 0 ? `Skipped ${joinItems(counts, formatter)}.` : 'No row was skipped.';
}

export default function ResultStep({ flow }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { plan, job } = flow;

  const actions = (
    <FieldRow>
      <AppButton label="Undo" icon="undo" tone="info" onPress={flow.confirmUndo} />
      <AppButton
        label="Done"
        onPress={() => navigation.popTo('Tabs', { screen: TABS_BY_KIND[plan.kind] })}
      />
    </FieldRow>
  );

  return (
    <ImportStep title="Import" job={job} isCancelable={false} actions={actions}>
      <ScrollContent>
        <EmptyState
          icon="check-bold"
          title={`${describeRecordCount(plan, formatter)} imported`}
          message={describeSkippedRows(plan, formatter)}
        />
        <ImportTotalsCard plan={plan} />
        {!job.progress && (
          <LinkRow
            icon="file-import-outline"
            title="Import another file"
            onPress={flow.startOver}
          />
        )}
      </ScrollContent>
    </ImportStep>
  );
}
