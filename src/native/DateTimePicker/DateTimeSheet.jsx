import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppButton from '../../components/common/AppButton';
import BottomSheet from '../../components/common/BottomSheet';

export default function DateTimeSheet({ mode, value, title, onConfirm, onDismiss }) {
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <NativeDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        themeVariant={theme.dark ? 'dark' : 'light'}
        textColor={theme.colors.onSurface}
        style={styles.picker}
      />
      <AppButton label="Done" onPress={() => onConfirm(startOfMinute(selectedDate))} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
