import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import FieldFrame, { FIELD_HEIGHT, FIELD_PADDING } from './FieldFrame';
import useAdapters from '../../hooks/useAdapters';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/**
 * Edits an instant in epoch milliseconds, or null, with the platform's picker. `mode` is 'date',
 * 'time' or 'datetime'. An empty field opens the picker at `suggestedValue`, or now.
 */
export default function DateTimeInput({
  label,
  mode = 'datetime',
  value,
  suggestedValue,
  error,
  hint,
  onChange,
}) {
  const { DateTimePicker } = useAdapters();
  const { formatDate, formatTime, formatDateTime } = useFormatter();
  const [pickerDate, setPickerDate] = useState(null);
  const formatValue = { date: formatDate, time: formatTime, datetime: formatDateTime }[mode];
  const text = value === null ? 'Not set' : formatValue(value);

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(new Date(value ?? suggestedValue ?? Date.now()));
  }

  function confirmDate(date) {
    setPickerDate(null);
    onChange(startOfMinute(date).getTime());
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable aria-label={`${label}: ${text}`} style={styles.button} onPress={openPicker}>
        <AppText variant="bodyLarge" color={value === null ? 'onSurfaceVariant' : 'onSurface'}>
          {text}
        </AppText>
      </Touchable>
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={pickerDate}
          onConfirm={confirmDate}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: 6,
    paddingVertical: 6,
    justifyContent: 'center',
  },
});
