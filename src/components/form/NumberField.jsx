import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import FieldInput from './FieldInput';
import { parseTypedNumber } from '../../domain/typedNumber';
import useFormatter from '../../hooks/useFormatter';

// The decimal pad has no minus key.
const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  signed: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
};

/**
 * Edits the form value `name`: a number, null when blank, or NaN when the text is not a number.
 * The field shows the value times `scale`, rounded to `fractionDigits`. The value changes only
 * through typing, so saving an untouched field stores exactly what was read.
 * `kind` is a key of KEYBOARD_TYPES, and `onEdit()` runs after each keystroke.
 */
export default function NumberField({
  name,
  kind = 'decimal',
  scale = 1,
  fractionDigits = 6,
  hasFixedFraction = false,
  onEdit,
  ...props
}) {
  const { field, fieldState } = useController({ name });
  const { decimalSeparator } = useFormatter();
  const [draft, setDraft] = useState(null);

  function changeText(text) {
    const typedNumber = parseTypedNumber(text, decimalSeparator);
    const value = typedNumber === null ? null : typedNumber / scale;
    setDraft({ text, value, scale });
    field.onChange(value);
    onEdit?.();
  }

  function getText() {
    if (draft && Object.is(draft.value, field.value) && draft.scale === scale) {
      return draft.text;
    }
    if (!Number.isFinite(field.value)) {
      return '';
    }
    const fixedText = (field.value * scale).toFixed(fractionDigits);
    const shouldKeepZeros = hasFixedFraction && !Number.isInteger(Number(fixedText));
    return (shouldKeepZeros ? fixedText : String(Number(fixedText))).replace('.', decimalSeparator);
  }

  return (
    <FieldInput
      ref={field.ref}
      value={getText()}
      error={fieldState.error?.message}
      keyboardType={KEYBOARD_TYPES[kind]}
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
