import { useController } from 'react-hook-form';

import SegmentedControl from '../common/SegmentedControl';

/** Edits the form value `name` with a SegmentedControl. */
export default function SegmentedField({ name, ...props }) {
  const { field } = useController({ name });
  return <SegmentedControl value={field.value} onChange={field.onChange} {...props} />;
}
