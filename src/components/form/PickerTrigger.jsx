import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppButton from '../common/AppButton';
import BottomSheet from '../common/BottomSheet';
import Touchable from '../common/Touchable';

/**
 * Makes `children` open the platform's picker of `options`, which are `{ value, label }`: a wheel
 * in a sheet on iOS, and elsewhere an invisible native picker that lies over `children`.
 */
export default function PickerTrigger({ label, options, value, style, children, onChange }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Items are identified by index, because an option's value can be null.
  const selectedIndex = options.findIndex(option => option.value === value);
  const selectedLabel = options[selectedIndex]?.label;
  const pickerProps = {
    selectedValue: String(selectedIndex),
    onValueChange: (_, index) => index !== selectedIndex && onChange(options[index].value),
    children: options.map((option, index) => (
      <Picker.Item key={index} label={option.label} value={String(index)} />
    )),
  };

  if (Platform.OS !== 'ios') {
    return (
      <View style={style}>
        <View style={styles.content} aria-hidden>
          {children}
        </View>
        <View style={StyleSheet.absoluteFill}>
          <Picker
            accessibilityLabel={`${label}: ${selectedLabel}`}
            prompt={label}
            style={styles.overlay}
            {...pickerProps}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        style={style}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.content}>{children}</View>
      </Touchable>
      {isOpen && (
        <BottomSheet title={label} onDismiss={() => setIsOpen(false)}>
          <Picker itemStyle={{ color: colors.onSurface }} {...pickerProps} />
          <AppButton label="Done" onPress={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  // TalkBack skips a view that is fully transparent.
  overlay: { flex: 1, opacity: 0.01 },
});
