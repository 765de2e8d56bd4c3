import { StyleSheet, View } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';

const MIN_VISIBLE_CHANGE = 0.005;

function getColor(change, betterDirection) {
  if (betterDirection === undefined) {
    return 'onSurfaceVariant';
  }
  return Math.sign(change) === betterDirection ? 'onSuccessContainer' : 'onWarningContainer';
}

/**
 * Shows `change`, a fraction, against `baselineName`. `betterDirection` is 1 or -1, and is absent
 * for a figure such as distance, where neither is better.
 */
export default function ChangeLabel({ change, baselineName, betterDirection }) {
  const { formatPercent } = useFormatter();
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) {
    return (
      <AppText variant="labelSmall" color="onSurfaceVariant">{`Same as ${baselineName}`}</AppText>
    );
  }
  const color = getColor(change, betterDirection);
  const text = `${formatPercent(Math.abs(change))} vs ${baselineName}`;

  return (
    <View
      role="img"
      aria-label={`${change > 0 ? 'Up' : 'Down'} ${text}`}
      accessible
      style={styles.row}
    >
      <View style={styles.arrow}>
        <AppIcon name={change > 0 ? 'triangle' : 'triangle-down'} size={10} color={color} />
      </View>
      <AppText variant="labelSmall" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  arrow: { paddingTop: 3 },
  text: { flexShrink: 1 },
});
