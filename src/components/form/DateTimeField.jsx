import { useController } from 'react-hook-form';

import DateTimeInput from './DateTimeInput';

/** Edits the form value `name`. Changing it validates the fields in `dependentFields` again. */
export default function DateTimeField({ name, dependentFields, ...props }) {
  const { field, fieldState } = useController({ name, rules: { deps: dependentFields } });
  return (
    <DateTimeInput
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}
