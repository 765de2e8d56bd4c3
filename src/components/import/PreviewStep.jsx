import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import ImportStep from './ImportStep';
import PreviewSummary from './PreviewSummary';
import { SPACING } from '../../config/theme';
import useFormatter from '../../hooks/useFormatter';
import { describeRecordCount, describeRowProblem } from '../../utils/importText';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SecondaryText from '../common/SecondaryText';

export default function PreviewStep({ flow }) {
  const { plan, job } = flow;
  const formatter = useFormatter();

  function renderProblem({ item: problem }) {
    return (
      <View style={styles.item}>
        <Card style={styles.problem} accessible>
          <AppText variant="titleSmall">Line {problem.lineNumber}</AppText>
          <SecondaryText>{describeRowProblem(plan.kind, problem)}</SecondaryText>
        </Card>
      </View>
    );
  }

  const actions =
    plan.records.length > 0 ? (
      <AppButton
        label={`Import ${describeRecordCount(plan, formatter)}`}
        icon="file-import-outline"
        tone="accent"
        onPress={flow.confirmImport}
      />
    ) : (
      <AppButton label="Choose another file" onPress={flow.startOver} />
    );

  return (
    <ImportStep title="Preview" job={job} isStaged actions={actions}>
      <FlashList
        data={plan.problems}
        keyExtractor={problem => String(problem.lineNumber)}
        renderItem={renderProblem}
        ListHeaderComponent={<PreviewSummary plan={plan} />}
        contentContainerStyle={styles.content}
      />
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: 8, paddingBottom: SPACING.section },
  item: { paddingTop: SPACING.gap },
  problem: { gap: 1, paddingVertical: 12 },
});
