import { useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../config/theme';
import { CODE_LENGTH, extractCode } from '../../domain/accountSchemas';
import AppText from '../common/AppText';

/**
 * Shows the form value `code` as one cell per digit. A single invisible input covers the cells, so
 * that pasting and autofill work. `onComplete()` runs when the last digit arrives.
 */
export default function CodeField({ onComplete }) {
  const { colors } = useTheme();
  const { clearErrors, setValue } = useFormContext();
  const code = useWatch({ name: 'code' });
  const error = useFormState().errors.code?.message;
  const input = useRef(null);

  // Submitting closes the keyboard, which the next attempt needs.
  useEffect(() => {
    if (error) {
      input.current.focus();
    }
  }, [error]);

  function changeText(text) {
    const nextCode = extractCode(text);
    setValue('code', nextCode);
    clearErrors('code');
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      onComplete();
    }
  }

  function getCellStyle(index) {
    const accentColor = (error && 'error') || (index === code.length && 'primary');
    return [
      styles.cell,
      accentColor && styles.accentCell,
      { backgroundColor: colors.surface, borderColor: colors[accentColor || 'outline'] },
    ];
  }

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.cells} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={getCellStyle(index)}>
              <AppText variant="headlineMedium" maxFontSizeMultiplier={1.6}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={input}
          aria-label="Code"
          accessibilityHint={error}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[styles.input, { color: colors.surface }]}
          onChangeText={changeText}
        />
      </View>
      {error && (
        <AppText variant="bodySmall" color="error" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8, gap: 8 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 58,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accentCell: { borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02 },
});
