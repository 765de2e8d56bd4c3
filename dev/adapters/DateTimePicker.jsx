import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppButton from '../../src/components/common/AppButton';
import BottomSheet from '../../src/components/common/BottomSheet';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export default function DateTimePicker({ mode, value, title, onConfirm, onDismiss }) {
  const { colors, dark: isDark } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, pattern));

  function confirmInput() {
    const date = parse(text, pattern, value);
    if (isValid(date)) {
      onConfirm(date);
    } else {
      onDismiss();
    }
  }

  const themedInputStyle = {
    ...inputStyle,
    borderColor: colors.outline,
    color: colors.onSurface,
    colorScheme: isDark ? 'dark' : 'light',
  };

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View style={styles.content}>
        <input
          aria-label={title}
          data-testid="date-time-input"
          type={type}
          value={text}
          onChange={event => setText(event.target.value)}
          style={themedInputStyle}
        />
        <AppButton label="Done" onPress={confirmInput} />
      </View>
    </BottomSheet>
  );
}

const inputStyle = {
  height: 54,
  padding: '0 16px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: 12,
  background: 'none',
  font: '16px Inter-Regular',
};

const styles = StyleSheet.create({
  content: { gap: 16 },
});
