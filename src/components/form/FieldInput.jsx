import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import FieldFrame, { FIELD_HEIGHT, FIELD_PADDING } from './FieldFrame';
import { FONT_FAMILIES } from '../../config/theme';
import AppText from '../common/AppText';

/**
 * A text input in a FieldFrame, with a `unit` or a `trailing` control inside it. The keyboard's
 * Next key moves to the field named `nextField`. Other props go to the TextInput.
 */
export default function FieldInput({
  label,
  error,
  hint,
  unit,
  trailing,
  nextField,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { setFocus } = useFormContext();
  const [isFocused, setIsFocused] = useState(false);
  const keyProps = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextField),
      }
    : { returnKeyType: inputProps.multiline ? undefined : 'done' };

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? unit}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        {...keyProps}
        {...inputProps}
      />
      {unit && (
        <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.4} style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: 6,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingTop: 16, paddingBottom: 12, verticalAlign: 'top' },
  unit: { marginRight: FIELD_PADDING },
});
