import { useController } from 'react-hook-form';

import Select from './Select';

/** Edits the form value `name` with a Select. `onEdit(value)` runs after each choice. */
export default function SelectField({ name, onEdit, ...props }) {
  const { field, fieldState } = useController({ name });

  function changeValue(value) {
    field.onChange(value);
    onEdit?.(value);
  }

  return (
    <Select
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeValue}
      {...props}
    />
  );
}
