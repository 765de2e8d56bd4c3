import { StyleSheet, View } from 'react-native';

import ExpandableList from './ExpandableList';
import { SPACING } from '../../config/theme';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import useVehicles from '../../hooks/useVehicles';
import { describeInsight } from '../../utils/insightText';
import Notice from '../common/Notice';
import SecondaryText from '../common/SecondaryText';

const COLLAPSED_COUNT = 2;

/** `since` is where the insights' records begin, or null if they span the whole period. */
export default function InsightList({ insights, since }) {
  const formatter = useFormatter();
  const { getNetwork } = useNetworks();
  const { getVehicle } = useVehicles();

  return (
    <View role="group" aria-label="Insights" style={styles.list}>
      {since !== null && (
        <SecondaryText>{`Insights from your records since ${formatter.formatMonthYear(since)}`}</SecondaryText>
      )}
      <ExpandableList
        items={insights}
        collapsedCount={COLLAPSED_COUNT}
        pluralName="insights"
        renderItem={insight => (
          <Notice
            key={insight.kind}
            tone="success"
            {...describeInsight(insight, { ...formatter, getNetwork, getVehicle })}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
});
