import { StyleSheet } from 'react-native';

import { calculateOffPeakShare, hasOffPeakWindow } from '../../domain/tariffs';
import useFormatter from '../../hooks/useFormatter';
import { describeOffPeakWindow } from '../../utils/tariffText';
import SecondaryText from '../common/SecondaryText';
import SegmentedControl from '../common/SegmentedControl';
import TextButton from '../common/TextButton';
import { FIELD_PADDING } from '../form/FieldFrame';

const RATE_OPTIONS = [
  { value: false, label: 'Peak' },
  { value: true, label: 'Off-peak' },
];

/** Shows how a tariff prices the stop. It renders nothing for a stop without one. */
export default function TariffControls({ form: { stop, tariff, isOffPeak, setValues } }) {
  const formatter = useFormatter();

  if (!tariff) {
    return null;
  }
  if (!stop.isCostAutomatic) {
    return (
      <TextButton
        label="Calculate from your price"
        icon="calculator-variant-outline"
        style={styles.button}
        onPress={() => setValues({ isCostAutomatic: true })}
      />
    );
  }
  if (!hasOffPeakWindow(tariff)) {
    return null;
  }
  if (stop.endAt === null) {
    return (
      <SegmentedControl
        label="Rate"
        options={RATE_OPTIONS}
        value={isOffPeak}
        onChange={value => setValues({ isOffPeak: value })}
      />
    );
  }
  const percentage = formatter.formatNumber(100 * calculateOffPeakShare(tariff, stop, isOffPeak));
  return (
    <SecondaryText style={styles.note}>
      {percentage}% of this charge is off-peak ({describeOffPeakWindow(tariff, formatter)}).
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -8 },
  note: { marginHorizontal: FIELD_PADDING },
});
