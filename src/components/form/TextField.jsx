import { useController } from 'react-hook-form';

import FieldInput from './FieldInput';

/** Edits the form value `name`, a string or null. `onEdit()` runs after each keystroke. */
export default function TextField({ name, onEdit, ...props }) {
  const { field, fieldState } = useController({ name });

  function changeText(text) {
    field.onChange(text || null);
    onEdit?.();
  }

  return (
    <FieldInput
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
